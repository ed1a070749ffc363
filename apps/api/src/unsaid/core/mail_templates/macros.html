{% macro render_paragraph() %}
  <p class="secondary" style="margin: 0 0 24px; color: #53615B;">{{ caller() }}</p>
{% endmacro %}

{% macro render_card(style="") %}
  <div class="card" style="margin-bottom: 8px; padding: 16px; border-radius: 4px; background: #F0EAD8; {{ style }}">{{ caller() }}</div>
{% endmacro %}
