const MAX_CLICK_DISTANCE = 20;

/**
 * A phone sends no tap after a swipe, but a browser sends a click after a mouse drag. By then the
 * list may have recycled the swiped row, so the click would open another suggestion.
 */
export function suppressClickAfterDrag(): void {
  let pointerDownX = 0;

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    if (event.detail > 0 && Math.abs(event.clientX - pointerDownX) > MAX_CLICK_DISTANCE) {
      event.stopPropagation();
    }
  }

  window.addEventListener('pointerdown', (event) => (pointerDownX = event.clientX), true);
  window.addEventListener('click', handleClick, true);
}
