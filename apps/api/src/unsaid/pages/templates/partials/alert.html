{% if notice %}
  <div class="card alert" role="alert" tabindex="-1" autofocus>
    <strong>{{ notice.title }}</strong>
    <p class="secondary">{{ notice.detail }}</p>
  </div>
{% endif %}
