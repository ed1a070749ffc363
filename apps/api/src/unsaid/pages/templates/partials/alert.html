{% if notice %}
  <div class="card alert" role="alert">
    <strong>{{ notice.title }}</strong>
    <p class="secondary">{{ notice.detail }}</p>
  </div>
{% endif %}
