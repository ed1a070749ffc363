{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/cards.html" import render_fact, render_fact_card %}
{% from "macros/steps.html" import render_step_heading with context %}

{% block step %}
  {{ forms.render_id_field("request_id") }}
  {% call render_step_heading("Confirm your email") %}
    {% if box.email_mode == "domains" %}
      This box is for people with an address at {{ box.allowed_domains | join(" or ") }}.
    {% else %}
      Any address works. It only shows that a real person is writing.
    {% endif %}
  {% endcall %}
  {{ forms.render_input("email", "Email", type="email", value=form.email, autocomplete="email", enterkeyhint="send", required="") }}
  {% call render_fact_card("Before you continue") %}
    {{ render_fact("at-sign", "Your address is never linked to what you write.") }}
    {{ render_fact("mail", "Whoever runs your mail server can see that a code was sent, but not for which box.") }}
  {% endcall %}
  {{ forms.render_submit_button("request_code", "Send me a code") }}
{% endblock %}
