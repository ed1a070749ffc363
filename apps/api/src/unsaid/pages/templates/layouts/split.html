{% extends "layouts/base.html" %}

{% block body_class %}layout-split{% endblock %}

{% block body %}
  <header class="hero theme-brand">
    <div class="top-bar">{% block logo %}{% endblock %}</div>
    <div class="hero-text">{% block hero required %}{% endblock %}</div>
    <p class="caption hero-footer desktop-only">No app or account needed.</p>
  </header>
  <main class="panel stack">{% block content required %}{% endblock %}</main>
{% endblock %}
