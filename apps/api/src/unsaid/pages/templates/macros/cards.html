{% from "macros/icons.html" import render_icon %}

{% macro render_fact_card(title) %}
  <div class="card stack-tight">
    <p class="label">{{ title }}</p>
    <ul class="stack-tight">{{ caller() }}</ul>
  </div>
{% endmacro %}

{% macro render_fact(icon_name, text) %}
  <li>{{ render_icon(icon_name) }}{{ text }}</li>
{% endmacro %}

{% macro render_copy_button(source_id, label, class_name) %}
  <button class="{{ class_name }}" type="button" data-copy-source="{{ source_id }}" hidden>
    {{ render_icon("copy") }}<span aria-live="polite">{{ label }}</span>
  </button>
{% endmacro %}

{% macro render_unsent_text(text) %}
  {% if text %}
    <div class="card unsent-text stack-tight">
      <p class="label">Your text was not sent</p>
      <p class="user-text" id="unsent-text">{{ text }}</p>
      {{ render_copy_button("unsent-text", "Copy text", "text-button") }}
    </div>
  {% endif %}
{% endmacro %}
