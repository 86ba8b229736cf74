<div class="message" style="margin: 8px 0; padding: 12px 16px; border-radius: 16px; background: #F2F3F7;">
  <div style="white-space: pre-wrap;">{{ message.body }}</div>
  {% if message.photo_ids %}
  <div class="secondary" style="color: #5B6270; font-size: 14px;">{% include "photo_count.txt" %}</div>
  {% endif %}
</div>
