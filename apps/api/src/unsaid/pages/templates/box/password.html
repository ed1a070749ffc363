{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/steps.html" import render_step_heading with context %}

{% block step %}
  {% call render_step_heading("Enter the password") %}
    Everyone uses the same one, so it does not say who you are.
  {% endcall %}
  {{ forms.render_input("password", "Password", type="password", autocomplete="off", enterkeyhint="go", required="") }}
  {{ forms.render_submit_button("verify_password", "Continue") }}
{% endblock %}
