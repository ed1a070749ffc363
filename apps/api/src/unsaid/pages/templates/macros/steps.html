{# Import with context: the macro reads `step` and `steps`. #}

{% macro render_step_heading(title) %}
  <div class="stack-tight">
    {# The owner may have removed this gate since the form was loaded. #}
    {% if step in steps %}
      <p class="label">Step {{ steps.index(step) + 1 }} of {{ steps | length }}</p>
    {% endif %}
    <h2 class="title">{{ title }}</h2>
    <p class="secondary">{{ caller() }}</p>
  </div>
{% endmacro %}
