{% extends "layouts/notice.html" %}
{% from "macros/cards.html" import render_unsent_text %}
{% from "macros/illustrations.html" import render_sealed_box %}

{% block title %}{{ notice.title }}{% endblock %}

{% block content %}
  {{ render_sealed_box() }}
  <div class="stack-tight">
    <h1 class="title">{{ notice.title }}</h1>
    <p class="secondary">{{ notice.detail }}</p>
  </div>
  {{ render_unsent_text(unsent_text) }}
  <a class="button button-compact" href="/replies">Enter a reply code</a>
{% endblock %}
