{% extends "layouts/base.html" %}

{% block body %}
  <header class="column-header top-bar">
    {% if show_product_name %}{% include "partials/wordmark.html" %}{% endif %}
  </header>
  <main class="column notice stack">{% block content required %}{% endblock %}</main>
{% endblock %}
