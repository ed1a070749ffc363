{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/steps.html" import render_step_heading with context %}

{% block step %}
  {{ forms.render_id_field("request_id") }}
  {{ forms.render_hidden_fields("email", "attempt_id") }}
  {% call render_step_heading("Enter the 6-digit code") %}
    We sent {{ "a new one" if form.action == "resend_code" and not error else "it" }} to your
    {{ form.email.rpartition("@")[2] | trim | lower }} address. It works for 10 minutes.
  {% endcall %}
  <div class="stack-tight">
    <div class="code-field">
      {% for _ in range(6) %}<span></span>{% endfor %}
      <input {{ forms.render_control_attributes("code") }} aria-label="6-digit code" inputmode="numeric"
        autocomplete="one-time-code" data-digit-count="6" required>
    </div>
    {{ forms.render_field_error("code") }}
  </div>
  <div class="stack-tight">
    {{ forms.render_submit_button("verify_code", "Continue") }}
    <div class="spread-row">
      {{ forms.render_submit_button("resend_code", "Send a new code", "text-button") }}
      {{ forms.render_submit_button("change_email", "Use another address", "text-button") }}
    </div>
    <p class="caption">No email? Check your spam folder. After several codes, wait 10 minutes for the next.</p>
  </div>
{% endblock %}
