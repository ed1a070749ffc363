// Progressive enhancements. Submitting and replying work without this file.

const EMAIL_PATTERN = /[^\s@]@[^\s@]+\.[^\s@]/;
const PHONE_PATTERN = /(?:\d[ ().-]{0,2}){8}\d/;
const DOUBLE_SUBMIT_INTERVAL_MS = 3000;

let isSubmitting = false;

function enhanceTextArea(textArea) {
  const field = textArea.closest('.field');
  const counter = field.querySelector('.field-hint');
  const contactNote = field.querySelector('.field-warning');
  const maxLength = Number(textArea.dataset.maxLength);

  function updateHints() {
    const text = textArea.value.trim();
    const codePointCount = [...text].length;
    counter.textContent = `${codePointCount.toLocaleString('en')} / ${maxLength.toLocaleString('en')}`;
    counter.classList.toggle('over-limit', codePointCount > maxLength);
    contactNote.hidden = !EMAIL_PATTERN.test(text) && !PHONE_PATTERN.test(text);
  }

  textArea.addEventListener('input', updateHints);
  updateHints();
}

// A second request would count a wrong password or email code twice.
function ignoreDoubleSubmit(event) {
  if (isSubmitting) {
    event.preventDefault();
    return;
  }
  isSubmitting = true;
  setTimeout(() => (isSubmitting = false), DOUBLE_SUBMIT_INTERVAL_MS);
}

function confirmUnsentText(event) {
  if (!isSubmitting && document.querySelector('[name=body]')?.value.trim()) event.preventDefault();
}

function enhanceCodeInput(input) {
  input.addEventListener('input', () => {
    input.value = input.value.replace(/\P{Nd}/gu, '').slice(0, Number(input.dataset.digitCount));
  });
}

function enhanceCopyButton(button) {
  const source = document.getElementById(button.dataset.copySource);
  const label = button.querySelector('span');
  button.hidden = false;
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(source.textContent);
      label.textContent = 'Copied';
    } catch {
      window.getSelection().selectAllChildren(source);
      label.textContent = 'Selected. Copy it from the menu';
    }
  });
}

function enhanceRevealButton(button) {
  const input = document.getElementById(button.dataset.revealTarget);
  button.hidden = false;
  button.addEventListener('click', () => {
    input.type = input.type === 'password' ? 'text' : 'password';
    button.textContent = input.type === 'password' ? 'Show password' : 'Hide password';
  });
}

// On a small phone, the content opens below the viewport.
function enhanceDisclosure(details) {
  details.addEventListener('toggle', () => details.scrollIntoView({ block: 'nearest' }));
}

function startCountdown(timer) {
  const endTime = Date.now() + Number(timer.dataset.countdownSeconds) * 1000;

  function updateTimer() {
    const seconds = Math.max(0, Math.round((endTime - Date.now()) / 1000));
    timer.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
    if (seconds > 0) setTimeout(updateTimer, 1000);
  }

  updateTimer();
}

// The sign-in token is in the URL fragment, which the server never receives.
function enhanceAppLink(link) {
  link.href += window.location.hash;
  link.hidden = !window.location.hash;
}

document.addEventListener('submit', ignoreDoubleSubmit);
window.addEventListener('beforeunload', confirmUnsentText);
document.querySelectorAll('[data-max-length]').forEach(enhanceTextArea);
document.querySelectorAll('[data-digit-count]').forEach(enhanceCodeInput);
document.querySelectorAll('[data-copy-source]').forEach(enhanceCopyButton);
document.querySelectorAll('[data-reveal-target]').forEach(enhanceRevealButton);
document.querySelectorAll('details').forEach(enhanceDisclosure);
document.querySelectorAll('[data-countdown-seconds]').forEach(startCountdown);
document.querySelectorAll('[data-app-link]').forEach(enhanceAppLink);
