const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press that becomes a drag. A mouse would still click the row that it has just swiped. */
export function cancelClickAfterDrag(): void {
  let pointerDownEvent: PointerEvent | null = null;

  function cancelClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    if (!pointerDownEvent || event.detail === 0) return;
    const distance = Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y);
    if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
  window.addEventListener('click', cancelClick, { capture: true });
}
