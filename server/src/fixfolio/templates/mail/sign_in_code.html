{% extends "code_layout.html" %}
{% block heading %}Your sign-in code{% endblock %}
{% block instruction %}Enter this code in the Fixfolio app to sign in:{% endblock %}
