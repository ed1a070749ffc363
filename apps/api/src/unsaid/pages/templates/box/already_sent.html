{% extends "box/sent.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/cards.html" import render_copy_button %}

{% block heading %}Your first version is already in the box.{% endblock %}

{% block actions %}
  <input type="hidden" name="message_id" value="{{ generate_message_id() }}">
  <div class="stack">
    {{ render_copy_button("reply-code", "Copy code", "button") }}
    {{ forms.render_text_area("body", "Your edited text", "Follow up anonymously", 5, max_message_length) }}
    {{ forms.render_submit_button("follow_up", "Send as a follow-up") }}
  </div>
{% endblock %}
