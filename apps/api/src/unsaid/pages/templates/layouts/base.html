<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <title>{% block title required %}{% endblock %}{{ " · Unsaid" if show_product_name }}</title>
  {# An inline icon saves the request for /favicon.ico. #}
  <link rel="icon" href="data:image/svg+xml,{% filter urlencode %}{% include "partials/favicon.svg" %}{% endfilter %}">
  <link rel="preload" href="/static/bricolage-grotesque-700.woff2" as="font" type="font/woff2" crossorigin>
  <link rel="stylesheet" href="{{ get_asset_url("pages.css") }}">
  <script type="module" src="{{ get_asset_url("pages.js") }}"></script>
  {% block head %}{% endblock %}
</head>
<body class="{% block body_class %}{% endblock %}">
  <nav class="page-nav top-bar">
    {# A new tab, because Back cannot restore a page that holds a reply code or a passed gate. #}
    {% block nav_link %}<a class="text-button" href="/replies" target="_blank">Check for replies</a>{% endblock %}
  </nav>
  {% block body required %}{% endblock %}
</body>
</html>
