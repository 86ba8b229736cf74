{% extends "layout.html" %}
{% block content %}
<p>{% block instruction required %}{% endblock %}</p>
<p class="code" style="margin: 20px 0; padding: 16px; border-radius: 10px; background: #E9F0FC; color: #1A54BA; font-size: 34px; font-weight: 700; letter-spacing: 8px; text-align: center;">{{ code }}</p>
<p>It works once, for the next {{ lifetime_minutes }} minutes. Don’t share it with anyone.</p>
<p class="secondary" style="color: #5B6270; font-size: 14px;">If you didn’t ask for this code, you can ignore this e-mail.</p>
{% endblock %}
