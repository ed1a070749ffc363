<span class="wordmark">
  <svg width="24" height="24" viewBox="0 0 64 64" aria-hidden="true">
    <path d="M6 30h8v22h36V30h8v30H6Z" fill="currentColor"/>
    <rect x="22" y="6" width="23" height="36" transform="rotate(12 33 24)" fill="#F4C84A"/>
  </svg>
  unsaid
</span>
