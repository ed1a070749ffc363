{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/cards.html" import render_fact, render_fact_card %}

{% block draft %}
  {% if box.categories %}
    <div class="field">
      <fieldset>
        <legend class="label">Category</legend>
        <span class="caption field-hint">Optional</span>
        <div class="chips">
          {% for category in box.categories %}
            <label class="chip" dir="auto">
              <input type="radio" name="category" value="{{ category }}" {{ "checked" if category == form.category }}>
              {{ category }}
            </label>
          {% endfor %}
          <label class="caption field-hint chip-clear"><input type="radio" name="category" value="">Clear</label>
        </div>
      </fieldset>
    </div>
  {% endif %}
  {{ forms.render_field_error("category") }}
  {{ forms.render_text_area("body", "Your suggestion", "Say what is on your mind", 7, max_body_length) }}
  {% if box.identity_mode == "optional_name" %}
    {{ forms.render_input("display_name", "Your name", "Optional", value=form.display_name, placeholder="Leave empty to stay anonymous", dir="auto") }}
  {% elif "display_name" in field_messages %}
    <p class="caption field-error" role="alert">This box no longer takes names. Send it again without yours.</p>
  {% endif %}
{% endblock %}

{% block step %}
  {% call render_fact_card("Your privacy") %}
    {% if box.identity_mode == "optional_name" %}
      {{ render_fact("user", "Your name is shown only if you add it.") }}
      {{ render_fact("user-x", "No IP address or device ID is kept.") }}
    {% else %}
      {{ render_fact("user-x", "No name, IP address or device ID is kept.") }}
    {% endif %}
    {% if box.email_mode == "domains" %}
      {{ render_fact("at-sign", "The owner never sees your email address. Only its domain is saved.") }}
    {% elif box.email_mode == "any" %}
      {{ render_fact("at-sign", "The owner never sees your email address.") }}
    {% endif %}
    {{ render_fact("lock", "It is encrypted in transit and at rest.") }}
    {{ render_fact("clock", "It arrives at once. Only the hour is saved.") }}
  {% endcall %}
  {{ forms.render_submit_button("submit", "Send anonymously" if box.identity_mode == "anonymous" else "Send") }}
{% endblock %}
