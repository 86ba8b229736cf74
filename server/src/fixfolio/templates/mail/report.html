{% extends "layout.html" %}
{% block content %}
<p>
  {% for label, value in fields.items() %}
  <strong>{{ label }}:</strong> {{ value }}<br>
  {% endfor %}
</p>
<h2 style="font-size: 17px;">Latest messages</h2>
{% for message in messages %}
<p>
  <strong>{{ message.sender_role | capitalize }}:</strong>
  <span style="white-space: pre-wrap;">{{ message.body }}</span>
  {% for photo_id in message.photo_ids %}
  <br>Photo {{ photo_id }}
  {% endfor %}
</p>
{% endfor %}
<p>To suspend an account, run <code>fixfolio suspend-user ACCOUNT_ID</code>.</p>
{% endblock %}
