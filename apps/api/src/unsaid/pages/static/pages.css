/* Tokens */

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 700;
  font-display: swap;
  src: url('bricolage-grotesque-700.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #f9f5ea;
  --surface: #f0ead8;
  --surface-pressed: #e6dfc8;
  --text: #0b211c;
  --text-secondary: #53615b;
  --divider: #0b211c21;
  --border: #7a857e;
  --accent: #f4c84a;
  --accent-pressed: #d9ad2f;
  --on-accent: #0b211c;
  --tint: #15604d;
  --success: #15604d;
  --warning: #835400;
  --danger: #b02a1e;
  --font-body: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
  --font-heading: 'Bricolage Grotesque', var(--font-body);
  --page-margin: 20px;
  --bar-height: 4.5rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1312;
    --surface: #171f1d;
    --surface-pressed: #212b28;
    --text: #f4eedf;
    --text-secondary: #9ca79f;
    --divider: #f4eedf1f;
    --border: #66726c;
    --tint: #f4c84a;
    --success: #6fd3a0;
    --warning: #f0a95a;
    --danger: #ff8f80;
  }
}

.theme-brand {
  --background: #0b211c;
  --surface: #13312a;
  --surface-pressed: #1b4037;
  --text: #f4eedf;
  --text-secondary: #a3b5ab;
  --divider: #f4eedf24;
  --border: #64807a;
  --tint: #f4c84a;
  --success: #6fd3a0;
  --warning: #f0a95a;
  --danger: #ff8f80;
}

/* Elements and text */

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--font-body);
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

.display,
.headline,
.title {
  font-family: var(--font-heading);
  font-weight: 700;
}

.display {
  font-size: 2.75rem;
  line-height: 1.05;
  letter-spacing: -0.035em;
  font-variant-numeric: tabular-nums;
}

.headline {
  font-size: min(1.875rem, 14vw);
  line-height: 1.13;
  letter-spacing: -0.03em;
}

.title {
  font-size: 1.3125rem;
  line-height: 1.24;
  letter-spacing: -0.02em;
}

/* Right-to-left scripts are cursive or tall, so tight tracking and leading break them. */
:is(.headline, .title):dir(rtl) {
  line-height: 1.4;
  letter-spacing: 0;
}

.label {
  color: var(--text-secondary);
  font: 700 0.6875rem/1rem var(--font-heading);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.secondary {
  color: var(--text-secondary);
}

.user-text {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.stack,
.stack-tight {
  display: flex;
  flex-direction: column;
  gap: 20px;
}

.stack-tight {
  gap: 8px;
}

.spread-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 16px;
}

/* Top bar */

.top-bar {
  display: flex;
  align-items: center;
  height: var(--bar-height);
}

.page-nav {
  position: absolute;
  top: 0;
  right: var(--page-margin);
}

/* The viewport units keep the link clear of the wordmark at large text sizes. */
.page-nav .text-button {
  font-size: min(1rem, 5vw);
}

.page-nav:has([aria-current]) {
  --tint: #f4eedf;
  left: var(--page-margin);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 700 min(1.1875rem, 6vw) / 1 var(--font-heading);
  letter-spacing: -0.02em;
}

.box-logo {
  max-width: 120px;
  height: 40px;
  border-radius: 4px;
  background: #fff;
  object-fit: contain;
}

/* Split layout: the question above the form, or beside it on a desktop */

.hero {
  padding: 0 var(--page-margin) 24px;
  background: var(--background);
  color: var(--text);
}

.hero-text {
  display: grid;
  gap: 12px;
}

.hero .headline-long {
  font-size: 1.3125rem;
  letter-spacing: -0.02em;
}

.desktop-only {
  display: none;
}

.panel {
  flex: 1;
  padding: 24px var(--page-margin);
}

.panel > form {
  flex: 1;
}

@media (max-width: 799.98px) {
  .layout-split .page-nav {
    --tint: var(--hero-text, #f4eedf);
  }
}

@media (min-width: 800px) {
  :root {
    --page-margin: 48px;
    --bar-height: 7rem;
  }

  .layout-split {
    display: grid;
    grid-template-columns: 42fr 58fr;
  }

  .hero {
    display: flex;
    flex-direction: column;
    padding-bottom: 0;
  }

  .hero-text {
    gap: 20px;
    max-width: 36rem;
    margin-block: auto;
  }

  .hero .headline {
    font-size: clamp(2.125rem, 3.7vw, 3.5rem);
  }

  .hero .headline-long {
    font-size: clamp(1.5rem, 2.3vw, 2.25rem);
  }

  .hero .secondary {
    font-size: 1.125rem;
  }

  .hero .illustration {
    margin-left: -18px;
  }

  .hero-footer {
    padding-block: 48px;
  }

  .desktop-only {
    display: block;
  }

  .panel {
    align-self: center;
    justify-self: center;
    width: min(100%, 40rem);
    padding-block: var(--bar-height);
  }
}

/* Column layout: threads and notices */

.column-header {
  padding-inline: var(--page-margin);
}

.column {
  flex: 1;
  width: min(100%, 44rem);
  margin-inline: auto;
  padding: 0 var(--page-margin) 24px;
}

.notice {
  justify-content: center;
  width: min(100%, 32rem);
  padding-bottom: 56px;
  text-align: center;
}

.notice :is(h1, .secondary, .caption) {
  text-wrap: balance;
}

.notice :is(.field, .card:not(.reply-code-card)) {
  text-align: start;
}

.notice > :is(.illustration, .button-compact) {
  align-self: center;
}

.lock-notice {
  align-items: center;
  max-width: 22rem;
  margin: auto;
  padding-block: 24px;
  text-align: center;
}

.lock-notice .icon {
  color: var(--tint);
  font-size: 2.25rem;
}

/* Buttons */

.button,
.text-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border: 1px solid transparent;
  border-radius: 2px;
  background: none;
  font: 700 1rem/1.25 var(--font-heading);
  text-decoration: none;
  cursor: pointer;
  transition: background-color 100ms;
}

.button {
  min-height: 52px;
  padding: 8px 24px;
  border-color: var(--border);
  color: var(--text);
}

.button:is(:hover, :active) {
  background: var(--surface-pressed);
}

.button-primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

.button-primary:is(:hover, :active) {
  background: var(--accent-pressed);
}

.text-button {
  min-height: 44px;
  padding: 0;
  color: var(--tint);
  text-underline-offset: 4px;
}

.text-button:is(:hover, :active) {
  text-decoration: underline;
}

.button-danger {
  --border: var(--danger);
  color: var(--danger);
}

/* Fields */

.field {
  position: relative;
}

.field fieldset {
  padding: 0;
  border: 0;
}

.field legend {
  margin-bottom: 8px;
  padding: 0;
}

.field fieldset .field-hint {
  position: absolute;
  top: 0;
  right: 0;
}

.field-hint {
  line-height: 1rem;
  font-variant-numeric: tabular-nums;
}

.input {
  width: 100%;
  min-height: 52px;
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 2px;
  background: none;
  color: inherit;
  font: inherit;
  resize: vertical;
  scroll-margin-block: 64px;
}

.input::placeholder {
  color: var(--text-secondary);
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid],
.code-field:has([aria-invalid]) {
  --border: var(--danger);
  --tint: var(--danger);
}

.field-error,
.over-limit {
  color: var(--danger);
}

.field-warning {
  color: var(--warning);
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 4px 12px;
  border: 1px solid var(--divider);
  border-radius: 2px;
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 500;
  transition: background-color 100ms;
}

.chip:hover {
  background: var(--surface-pressed);
}

.chip:has(:checked) {
  background: var(--text);
  color: var(--background);
  forced-color-adjust: none;
}

.chips input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.chips label:has(:focus-visible) {
  outline: 2px solid var(--tint);
  outline-offset: 2px;
}

/* A radio button cannot be unchecked, so an empty option covers the hint once one is chosen. */
.chip-clear {
  display: none;
  margin-top: -20px;
  padding: 20px 0 8px 32px;
  background: var(--background);
  color: var(--tint);
  font-weight: 600;
}

.chips:has(.chip :checked) .chip-clear,
.chip-clear:has(:focus-visible) {
  display: block;
}

/* One input drawn over six cells, so paste and autofill work without a script. */
.code-field {
  position: relative;
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 8px;
  height: 3.75rem;
  overflow: clip;
  container-type: inline-size;
}

.code-field span {
  border: 1px solid var(--border);
  border-radius: 2px;
}

.code-field:focus-within span {
  border: 2px solid var(--tint);
}

.code-field input {
  --cell-pitch: calc((100cqw + 8px) / 6);
  position: absolute;
  width: 130%;
  height: 100%;
  padding: 0 0 0 calc((var(--cell-pitch) - 8px - 1ch) / 2);
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font-family: ui-monospace, Menlo, Consolas, monospace;
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: calc(var(--cell-pitch) - 1ch);
}

/* Cards */

.card {
  padding: 16px;
  border-radius: 4px;
  background: var(--surface);
}

.card :is(ul, ol) {
  padding: 0;
  font-size: 0.875rem;
}

.card li {
  display: flex;
  gap: 10px;
}

.card li .icon {
  margin-top: 1px;
  color: var(--tint);
}

.alert {
  border-left: 3px solid var(--danger);
  outline: 0;
}

.alert strong {
  font-family: var(--font-heading);
}

.unsent-text .text-button {
  align-self: flex-start;
}

.reply-code-card {
  gap: 12px;
  padding-block: 24px;
}

.reply-code {
  max-width: 13em;
  margin-inline: auto;
  color: var(--tint);
  font: 700 clamp(1.125rem, 6.2vw, 1.75rem) / 1.4 var(--font-heading);
  letter-spacing: 0.08em;
  -webkit-user-select: all;
  user-select: all;
}

/* Thread */

.thread-summary {
  gap: 12px;
  padding-block: 20px;
  border-block: 1px solid var(--divider);
}

.thread-details {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
}

.status {
  display: flex;
  align-items: center;
  gap: 8px;
}

.status::before {
  content: '';
  width: 8px;
  height: 8px;
  background: currentColor;
}

.status-planned,
.status-done {
  color: var(--success);
}

.messages {
  padding: 0;
  list-style: none;
}

.messages-empty {
  padding-block: 32px;
  text-align: center;
  text-wrap: balance;
}

.message {
  align-items: flex-start;
  padding-right: 15%;
}

.message .card {
  max-width: 100%;
  padding: 12px 14px;
}

.message-submitter {
  align-items: flex-end;
  padding-inline: 15% 0;
}

.message-submitter .card {
  background: var(--accent);
  color: var(--on-accent);
}

.thread-form {
  gap: 12px;
  margin-top: auto;
}

.withdraw {
  padding-top: 8px;
  border-top: 1px solid var(--divider);
}

.withdraw summary {
  display: flex;
}

.withdraw summary::-webkit-details-marker {
  display: none;
}

/* Illustrations */

.illustration {
  width: 160px;
}

.illustration-body {
  fill: var(--surface-pressed);
}

.illustration-animated .illustration-note {
  animation: drop-note 600ms cubic-bezier(0.3, 0, 0.3, 1);
}

@keyframes drop-note {
  from {
    opacity: 0;
    transform: translateY(-56px);
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
