const DOUBLE_TAP_MS = 500;
const REACH_PX = 24;
const CONTROL = 'button, a[href], [type="checkbox"], [role="tab"], [role="option"], [role="menuitem"]';
/** Controls that people tap again and again on purpose. */
const REPEATABLE = '[data-repeatable]';

/** A click that a key or a script made has no count. */
function isTap(event: MouseEvent): boolean {
  return event.detail > 0;
}

/**
 * After a tap on a control, a second tap on that spot reaches neither the control nor whatever has taken its place.
 * Returns the function that stops it.
 */
export function ignoreDoubleTaps(): () => void {
  const stop = new AbortController();
  const options = { capture: true, signal: stop.signal };
  const cover = document.createElement('div');
  let first: MouseEvent | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** By the taps' own times, since a busy page hears the second one late. */
  function swallowSecond(event: MouseEvent): void {
    if (!first || !isTap(event) || event.timeStamp - first.timeStamp >= DOUBLE_TAP_MS) return;
    if (
      Math.max(Math.abs(event.clientX - first.clientX), Math.abs(event.clientY - first.clientY)) >= REACH_PX
    )
      return;
    event.stopImmediatePropagation();
    event.preventDefault();
  }

  function noteFirst(event: MouseEvent): void {
    const target = event.target as Element;
    if (!isTap(event) || !target.closest(CONTROL) || target.closest(REPEATABLE)) return;
    first = event;
    // The cover keeps what lies under the finger from looking pressed, and from starting a drag.
    cover.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; touch-action: manipulation;
      left: ${event.clientX - REACH_PX}px; top: ${event.clientY - REACH_PX}px; padding: ${REACH_PX}px`;
    document.body.append(cover);
    clearTimeout(timer);
    timer = setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
  }

  // A press would move the focus, or close the menu that the first tap opened.
  window.addEventListener('mousedown', swallowSecond, options);
  window.addEventListener('click', swallowSecond, options);
  window.addEventListener('click', noteFirst, options);
  return () => stop.abort();
}
