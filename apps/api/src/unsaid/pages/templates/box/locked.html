{% extends "layouts/box_step.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/icons.html" import render_icon %}

{% block alert %}{% endblock %}

{% block step %}
  <div class="lock-notice stack-tight">
    {{ render_icon("key-round") }}
    <p class="display" role="timer" data-countdown-seconds="{{ error.retry_after_seconds }}">
      {{- (error.retry_after_seconds / 60) | round(method="ceil") | int }} min
    </p>
    <h2 class="title">Too many wrong passwords</h2>
    <p class="secondary">
      You can try again when this time is up. Ask whoever shared this box for the password.
    </p>
  </div>
  {{ forms.render_submit_button("start", "Try again", "button") }}
{% endblock %}
