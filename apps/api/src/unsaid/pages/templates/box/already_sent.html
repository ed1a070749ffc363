{% extends "box/sent.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/cards.html" import render_copy_button %}

{% block heading %}Your first version is already in the box.{% endblock %}

{% block actions %}
  {{ render_copy_button("reply-code", "Copy code", "button") }}
  <form class="stack" method="post" action="/replies" autocomplete="off" novalidate>
    {{ forms.render_follow_up_fields("Your edited text") }}
    {{ forms.render_submit_button("follow_up", "Send as a follow-up") }}
  </form>
{% endblock %}
