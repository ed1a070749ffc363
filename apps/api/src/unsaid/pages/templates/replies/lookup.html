{% extends "layouts/split.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/cards.html" import render_fact, render_fact_card, render_unsent_text %}
{% from "macros/illustrations.html" import render_open_box %}

{% block title %}Check for replies{% endblock %}
{% block nav_link %}<a class="text-button" href="/replies" aria-current="page">Check for replies</a>{% endblock %}

{% block hero %}
  {{ render_open_box("desktop-only") }}
  <h1 class="headline">Has anyone answered?</h1>
  <p class="secondary">Read the replies to your suggestion and follow up, without saying who you are.</p>
{% endblock %}

{% block content %}
  <form class="stack" method="post" action="/replies" autocomplete="off" novalidate>
    {% include "partials/alert.html" %}
    {{ forms.render_hidden_fields("body") }}
    {{ forms.render_input("reply_token", "Reply code", value=form.reply_token, placeholder="Type or paste it", autocapitalize="characters", autocorrect="off", spellcheck="false", enterkeyhint="go", required="") }}
    {{ render_unsent_text(form.body) }}
    {% call render_fact_card("About your code") %}
      {{ render_fact("reply", "You got it when you sent your suggestion. It has 26 letters and digits.") }}
      {{ render_fact("key-round", "Nobody else has a copy, so a lost code cannot be recovered.") }}
    {% endcall %}
    {{ forms.render_submit_button("open", "Open conversation") }}
  </form>
{% endblock %}
