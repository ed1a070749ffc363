{% if alert %}
  <div class="card alert" role="alert">
    <strong>{{ alert.title }}</strong>
    <p class="secondary">{{ alert.detail }}</p>
  </div>
{% endif %}
