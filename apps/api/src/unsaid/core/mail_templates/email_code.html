{% extends "layout.html" %}
{% from "macros.html" import render_card, render_paragraph %}

{% block header %}{{ super() if not white_label }}{% endblock %}

{% block heading %}Your verification code{% endblock %}

{% block content %}
  {% call render_paragraph() %}
    Enter it where you asked for it. It works for {{ lifetime_minutes }} minutes.
  {% endcall %}
  {% call render_card("font-size: 36px; line-height: 56px; font-weight: 700; letter-spacing: 8px; text-align: center;") %}
    {{ code }}
  {% endcall %}
{% endblock %}

{% block footer %}If you didn’t ask for it, ignore this email.{% endblock %}
