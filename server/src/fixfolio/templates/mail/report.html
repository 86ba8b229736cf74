{% extends "layout.html" %}
{% block content %}
<dl>
  {% for label, value in fields.items() %}
  <dt class="secondary" style="color: #5B6270; font-size: 14px;">{{ label }}</dt>
  <dd style="margin: 0 0 8px; white-space: pre-wrap;">{{ value }}</dd>
  {% endfor %}
</dl>
<h2 style="font-size: 17px;">Latest messages</h2>
{% for message in messages %}
<div class="secondary" style="color: #5B6270; font-size: 14px;">
  {{ message.sender_role | capitalize }}
  {% for photo_id in message.photo_ids %}
  <br>Photo {{ photo_id }}
  {% endfor %}
</div>
{% include "message.html" %}
{% endfor %}
<p>To suspend an account, run <code>fixfolio suspend-user ACCOUNT_ID</code>.</p>
{% endblock %}
