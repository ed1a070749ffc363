{# Import with context: the macro reads `step` and `steps`. #}

{% macro render_step_heading(title) %}
  <div class="stack-tight">
    <p class="label">Step {{ steps.index(step) + 1 }} of {{ steps | length }}</p>
    <h2 class="title">{{ title }}</h2>
    <p class="secondary">{{ caller() }}</p>
  </div>
{% endmacro %}
