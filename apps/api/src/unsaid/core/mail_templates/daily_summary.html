{% extends "layout.html" %}
{% import "daily_summary_copy.txt" as copy with context %}
{% from "macros.html" import render_card, render_paragraph %}

{% block heading %}Your daily summary{% endblock %}

{% block content %}
  {% call render_paragraph() %}Open Unsaid on your phone to read and reply.{% endcall %}
  {% for count, label in copy.counts %}
    {% call render_card() %}
      <strong style="display: inline-block; min-width: 44px; font-size: 28px; line-height: 34px;">{{ "{:,}".format(count) }}</strong>
      {{ label }}
    {% endcall %}
  {% endfor %}
  {% if usage.level != "ok" %}
    {% call render_card("margin-top: 24px; border-left: 3px solid #F0A95A;") %}
      <strong>{{ copy.usage_title }}</strong><br>
      {{ copy.render_usage_detail() }}
    {% endcall %}
  {% endif %}
{% endblock %}

{% block footer %}What people write is never sent by email. You can turn this summary off in Settings.{% endblock %}
