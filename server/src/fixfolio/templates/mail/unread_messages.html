{% extends "layout.html" %}
{% block content %}
<p class="secondary" style="color: #5B6270;">{{ [item.name, item.brand, item.model_number] | select | join(" · ") }}</p>
{% for message in messages %}
{% include "message.html" %}
{% endfor %}
{% if omitted_count %}
<p>And {{ omitted_count }} more in the app.</p>
{% endif %}
<p><strong>To reply, open Fixfolio on your phone and go to {{ tab_name }}.</strong> Replies to this e-mail aren’t passed on.</p>
<p class="secondary" style="color: #5B6270; font-size: 14px;">You can turn these e-mails off in Settings.</p>
{% endblock %}
