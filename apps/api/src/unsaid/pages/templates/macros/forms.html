{# Import with context: the macros read `form` and `field_messages`. #}

{% macro render_hidden_fields() %}
  {% for name in varargs if form[name] %}
    <input type="hidden" name="{{ name }}" value="{{ form[name] }}">
  {% endfor %}
{% endmacro %}

{% macro render_control_attributes(name) -%}
  id="{{ name }}" name="{{ name }}"
  {%- if name in field_messages %} aria-invalid="true" aria-describedby="{{ name }}-error" autofocus{% endif %}
{%- endmacro %}

{% macro render_field_header(name, label, hint) %}
  <div class="spread-row">
    <label class="label" for="{{ name }}">{{ label }}</label>
    {% if hint %}<span class="caption field-hint">{{ hint }}</span>{% endif %}
  </div>
{% endmacro %}

{% macro render_field_error(name) %}
  {% if name in field_messages %}
    <p class="caption field-error" id="{{ name }}-error" role="alert">{{ field_messages[name] }}</p>
  {% endif %}
{% endmacro %}

{# Extra keyword arguments become attributes of the input. #}
{% macro render_input(name, label, hint=none) %}
  <div class="field stack-tight">
    {{ render_field_header(name, label, hint) }}
    <input class="input" {{ render_control_attributes(name) }}{{ kwargs | xmlattr }}>
    {{ render_field_error(name) }}
  </div>
{% endmacro %}

{# There is no maxlength attribute: it counts UTF-16 units and silently truncates a paste. #}
{% macro render_text_area(name, label, placeholder, rows, max_length) %}
  <div class="field stack-tight">
    {{ render_field_header(name, label, "Up to {:,} characters".format(max_length)) }}
    <textarea class="input" {{ render_control_attributes(name) }} rows="{{ rows }}" dir="auto"
      placeholder="{{ placeholder }}" data-max-length="{{ max_length }}">{{ form[name] }}</textarea>
    {{ render_field_error(name) }}
    <p class="caption field-warning" role="status" hidden>
      This seems to include an email address or a phone number, which could identify you.
    </p>
  </div>
{% endmacro %}

{# The id makes a resent form a replay. #}
{% macro render_id_field(name) %}
  <input type="hidden" name="{{ name }}" value="{{ generate_uuid() }}">
{% endmacro %}

{% macro render_follow_up_fields(label) %}
  {{ render_hidden_fields("reply_token") }}
  {{ render_id_field("message_id") }}
  {{ render_text_area("body", label, "Follow up anonymously", 4, max_message_length) }}
{% endmacro %}

{% macro render_submit_button(action, label, class_name="button button-primary") %}
  <button class="{{ class_name }}" name="action" value="{{ action }}">{{ label }}</button>
{% endmacro %}
