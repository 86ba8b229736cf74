{% extends "layout.html" %}
{% block content %}
<p style="color: #5B6270;">{{ [item.name, item.brand, item.model_number] | select | join(" · ") }}</p>
{% for message in messages %}
<div style="margin: 8px 0; padding: 12px 16px; border-radius: 16px; background: #F2F3F7;">
  <div style="white-space: pre-wrap;">{{ message.body }}</div>
  {% if message.photo_ids %}
  <div style="color: #5B6270; font-size: 14px;">Photos attached: {{ message.photo_ids | length }}</div>
  {% endif %}
</div>
{% endfor %}
{% if omitted_count %}
<p>And {{ omitted_count }} more in the app.</p>
{% endif %}
<p><strong>To reply, open Fixfolio on your phone and go to {{ tab_name }}.</strong> Replies to this e-mail aren’t passed on.</p>
<p style="color: #5B6270; font-size: 14px;">You can turn these e-mails off in Settings.</p>
{% endblock %}
