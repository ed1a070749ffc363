{% macro render_open_box(class_name="") %}
  <svg class="illustration {{ class_name }}" viewBox="0 0 200 176" overflow="visible" aria-hidden="true">
    <g class="illustration-note">
      <g transform="rotate(12 104 50)">
        <rect x="72" y="8" width="62" height="84" fill="#F4C84A"/>
        <path d="M83 26h40M83 38h40M83 50h24" stroke="#0B211C" stroke-width="4"/>
      </g>
    </g>
    <rect class="illustration-body" x="32" y="88" width="136" height="88"/>
    <rect x="22" y="74" width="156" height="16" fill="currentColor"/>
    <rect x="76" y="116" width="48" height="8" fill="#64807A"/>
  </svg>
{% endmacro %}

{% macro render_sealed_box() %}
  <svg class="illustration" viewBox="0 72 200 104" aria-hidden="true">
    <rect class="illustration-body" x="32" y="88" width="136" height="88"/>
    <rect x="22" y="74" width="156" height="16" fill="currentColor"/>
    <rect x="84" y="72" width="32" height="58" fill="#F4C84A"/>
  </svg>
{% endmacro %}
