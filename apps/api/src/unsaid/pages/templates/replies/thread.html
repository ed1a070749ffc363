{% extends "layouts/base.html" %}
{% import "macros/forms.html" as forms with context %}
{% from "macros/icons.html" import render_icon %}
{% set unreadable_text = "This text can no longer be read." %}

{% block title %}Your suggestion{% endblock %}
{% block nav_link %}<a class="text-button" href="/replies">Use another code</a>{% endblock %}

{% block body %}
  <header class="column-header top-bar">
    {% if show_product_name %}{% include "partials/wordmark.html" %}{% endif %}
  </header>
  <main class="column stack">
    {% set body = thread.body or unreadable_text %}
    <div class="thread-summary stack">
      <h1 class="label">Your suggestion</h1>
      <p class="caption user-text">{{ thread.question }}</p>
      <p class="user-text {{ "title" if body | length <= 140 }}" dir="auto">{{ body }}</p>
      <div class="thread-details">
        <p class="label status status-{{ thread.resolution_status }}">{{ thread.resolution_status | capitalize }}</p>
        <p class="caption">
          {% if thread.category %}<bdi>{{ thread.category }}</bdi> · {% endif %}
          Sent {{ thread.created_at | format_age }}
          {% if thread.display_name %}as <bdi>{{ thread.display_name }}</bdi>{% endif %}
        </p>
      </div>
    </div>

    {% if thread.messages %}
      <ol class="messages stack" aria-label="Replies">
        {% for message in thread.messages %}
          <li class="message message-{{ message.author }} stack-tight" {% if loop.last %}id="latest"{% endif %}>
            <p class="card user-text">{{ message.body or unreadable_text }}</p>
            <p class="caption">{{ "Box owner" if message.author == "owner" else "You" }} · {{ message.created_at | format_age }}</p>
          </li>
        {% endfor %}
      </ol>
    {% else %}
      <p class="messages-empty secondary">No replies yet. Keep your code and come back later.</p>
    {% endif %}

    <form class="thread-form stack-tight" method="post" action="/replies#latest" autocomplete="off" novalidate>
      {% include "partials/alert.html" %}
      {{ forms.render_follow_up_fields("Your follow-up") }}
      {{ forms.render_submit_button("follow_up", "Send follow-up") }}
      <button class="text-button" name="action" value="open">{{ render_icon("refresh-cw") }}Check for new replies</button>
    </form>

    <details class="withdraw">
      <summary class="text-button button-danger">Withdraw this suggestion</summary>
      <form class="card stack" method="post" action="/replies">
        {{ forms.render_hidden_fields("reply_token") }}
        <p>This deletes your suggestion and every reply, for you and for the box owner. It cannot be undone.</p>
        {{ forms.render_submit_button("withdraw", "Withdraw and delete", "button button-danger") }}
      </form>
    </details>
  </main>
{% endblock %}
