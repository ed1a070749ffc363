{% extends "layouts/notice.html" %}
{% from "macros/cards.html" import render_fact, render_fact_card %}
{% from "macros/illustrations.html" import render_open_box %}

{% block title %}Sign in{% endblock %}
{% block body_class %}theme-brand{% endblock %}

{% block content %}
  {{ render_open_box() }}
  <div class="stack-tight">
    <h1 class="headline">Continue on your phone</h1>
    <p class="secondary">This link signs you in to the Unsaid app. Opening it here has not used it up.</p>
  </div>
  {% call render_fact_card("What to do") %}
    {{ render_fact("smartphone", "Install Unsaid on your phone.") }}
    {{ render_fact("mail", "Open the same email there and tap its link.") }}
    {{ render_fact("clock", "The link works once, for 15 minutes. After that, ask for a new one in the app.") }}
  {% endcall %}
  <a class="button button-primary" href="unsaid://sign-in" data-app-link hidden>Open the app on this device</a>
{% endblock %}
