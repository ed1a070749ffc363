{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/steps.html" import render_step_heading with context %}

{% block step %}
  {% call render_step_heading("Enter the password") %}
    Everyone uses the same one for this box, so it doesn’t say who you are.
  {% endcall %}
  {{ forms.render_input("password", "Password", type="password", autocomplete="off", autocapitalize="off", autocorrect="off", spellcheck="false", enterkeyhint="go", required="") }}
  <button class="text-button" type="button" data-reveal-target="password" hidden>Show password</button>
  {{ forms.render_submit_button("verify_password", "Continue") }}
{% endblock %}
