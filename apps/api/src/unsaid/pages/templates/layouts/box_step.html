{% extends "layouts/split.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/illustrations.html" import render_open_box %}

{% block title %}{{ box.question }}{% endblock %}

{% block head %}
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{ box.question }}">
  <meta property="og:description" content="{{ box.description or "Send an anonymous suggestion. No app or account needed." }}">
  <meta property="og:url" content="{{ public_url }}/b/{{ box.slug }}">
  <meta property="og:image" content="{{ box.logo_url or public_url ~ get_asset_url("link-preview.png") }}">
  {% if show_product_name %}
    <meta property="og:site_name" content="Unsaid">
  {% endif %}
  {% if box.brand_color %}
    <style nonce="{{ style_nonce }}">
      body { --hero-text: {{ get_contrast_color(box.brand_color) }}; }
      .hero { --background: {{ box.brand_color }}; --text: var(--hero-text); --text-secondary: var(--hero-text); }
    </style>
  {% endif %}
{% endblock %}

{% block logo %}
  {% if box.logo_url %}
    <img class="box-logo" src="{{ box.logo_url.removeprefix(public_url) }}" alt="">
  {% elif show_product_name %}
    {% include "partials/wordmark.html" %}
  {% endif %}
{% endblock %}

{% block hero %}
  {% if not box.brand_color %}{{ render_open_box("desktop-only") }}{% endif %}
  <h1 class="headline {{ "headline-long" if box.question | length > 90 }}" dir="auto">{{ box.question }}</h1>
  {% if box.description %}
    <p class="secondary user-text">{{ box.description }}</p>
  {% endif %}
{% endblock %}

{% block content %}
  {# Without autocomplete="off", Back restores sent text beside a new reply token. #}
  <form class="stack" method="post" action="/b/{{ box.slug }}" autocomplete="off" novalidate>
    {% block alert %}{% include "partials/alert.html" %}{% endblock %}
    {{ forms.render_hidden_fields("reply_token", "channel_token", "access_token") }}
    {% block draft %}{{ forms.render_hidden_fields("body", "category", "display_name") }}{% endblock %}
    {% block step required %}{% endblock %}
  </form>
{% endblock %}
