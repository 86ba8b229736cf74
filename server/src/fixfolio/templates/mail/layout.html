<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ subject }}</title>
    {# The light styles are inline, because some mail clients remove style elements. #}
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #000000 !important; color: #FFFFFF !important; }
        a { color: #5A9BFF !important; }
        .card { background: #1C1C1E !important; }
        .message { background: #2C2C2E !important; }
        .code { background: #1B2B47 !important; color: #5A9BFF !important; }
        .secondary { color: #98989F !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #F2F3F7; color: #14171F; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed;">
      <tr>
        <td style="padding: 18px 28px; border-radius: 14px 14px 0 0; background: #1F63DB; color: #FFFFFF; font-size: 22px; font-weight: 700;">Fixfolio</td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 28px 12px; border-radius: 0 0 14px 14px; background: #FFFFFF; overflow-wrap: break-word;">
          <h1 style="margin: 0; font-size: 22px; line-height: 1.3;">{% block heading %}{{ subject }}{% endblock %}</h1>
          {% block content required %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 16px 28px; color: #5B6270; font-size: 13px;">
          Need help? Write to <a href="mailto:{{ support_email }}" style="color: #1F63DB;">{{ support_email }}</a>.
        </td>
      </tr>
    </table>
  </body>
</html>
