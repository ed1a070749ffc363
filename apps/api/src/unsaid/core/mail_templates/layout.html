{# Mail clients need tables and inline styles. Nothing is loaded from a server, so opening is private. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0D1312 !important; color: #F4EEDF !important; }
      .card { background: #171F1D !important; }
      .secondary { color: #9CA79F !important; }
      .footer { border-color: #292D2B !important; }
    }
  </style>
</head>
<body class="page" style="margin: 0; background: #F9F5EA;">
  <table class="page" role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 520px; background: #F9F5EA; color: #0B211C; font-family: -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif; font-size: 16px; line-height: 24px;">
    {% block header %}
      <tr>
        <td style="padding: 20px 24px; background: #0B211C; color: #F4EEDF; font-size: 20px; font-weight: 700; letter-spacing: -0.4px;">
          <span style="display: inline-block; width: 12px; height: 12px; margin-right: 8px; background: #F4C84A;"></span>unsaid
        </td>
      </tr>
    {% endblock %}
    <tr>
      <td style="padding: 32px 24px 8px;">
        <h1 style="margin: 0 0 12px; font-size: 28px; line-height: 34px; letter-spacing: -0.8px;">{% block heading required %}{% endblock %}</h1>
        {% block content required %}{% endblock %}
        <p class="secondary footer" style="margin: 32px 0 24px; padding-top: 16px; border-top: 1px solid #DAD9CF; color: #53615B; font-size: 13px; line-height: 18px;">
          {% block footer required %}{% endblock %}
        </p>
      </td>
    </tr>
  </table>
</body>
</html>
