{% extends "code_layout.html" %}
{% block heading %}Confirm your new address{% endblock %}
{% block instruction %}Enter this code in the Fixfolio app to use this e-mail address for your account:{% endblock %}
