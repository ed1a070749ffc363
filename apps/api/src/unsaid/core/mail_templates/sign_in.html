{% extends "layout.html" %}
{% from "macros.html" import render_paragraph %}

{% block heading %}Sign in to Unsaid{% endblock %}

{% block content %}
  {% call render_paragraph() %}
    Open this email on your phone and tap the button. It works once, for {{ lifetime_minutes }} minutes.
  {% endcall %}
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
    <tr>
      <td align="center" height="52" style="border-radius: 2px; background: #F4C84A;">
        <a href="{{ url }}" style="display: block; padding: 14px; color: #0B211C; font-weight: 700; text-decoration: none;">Sign in</a>
      </td>
    </tr>
  </table>
  <p class="secondary" style="margin: 24px 0 0; color: #53615B; font-size: 13px; line-height: 18px;">
    If the button does nothing, copy this link:<br>
    <span style="word-break: break-all;">{{ url }}</span>
  </p>
{% endblock %}

{% block footer %}If you didn’t ask for it, ignore this email. Nobody can sign in without the link.{% endblock %}
