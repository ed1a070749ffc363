{% extends "layouts/notice.html" %}
{% from "macros/cards.html" import render_copy_button %}
{% from "macros/illustrations.html" import render_open_box %}

{% block title %}Your reply code{% endblock %}
{% block body_class %}theme-brand{% endblock %}

{% block content %}
  {{ render_open_box("illustration-animated") }}
  <div class="stack-tight">
    <h1 class="headline">{% block heading %}It’s in the box.{% endblock %}</h1>
    <p class="secondary">Use this code to read replies and follow up. It is shown once and cannot be recovered.</p>
  </div>
  <div class="card reply-code-card stack-tight">
    <h2 class="label">Your reply code</h2>
    <p class="reply-code" id="reply-code" translate="no">{{ form.reply_token | format_reply_token }}</p>
    <p class="caption">This browser does not save it, so keep a copy.</p>
  </div>
  <p class="caption">Enter it at {{ public_url.partition("://")[2] }}/replies{{ " or in the Unsaid app" if show_product_name }}.</p>
  {% block actions %}
    {{ render_copy_button("reply-code", "Copy code", "button button-primary") }}
    <a class="text-button" href="/b/{{ box.slug }}">I’ve saved my code</a>
  {% endblock %}
{% endblock %}
