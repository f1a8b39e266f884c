const DOUBLE_TAP_MS = 500;
const FINGER_PX = 48;
const CONTROL = 'button, a[href], [role="tab"], [role="option"], [role="menuitem"]';
/** Controls that people tap again and again on purpose. */
const REPEATABLE = '[data-repeatable]';

/**
 * After a tap on a control, covers that spot for a moment, so that a second tap reaches neither the control nor
 * whatever has taken its place. Returns the function that stops it.
 */
export function ignoreDoubleTaps(): () => void {
  const stop = new AbortController();
  const options = { capture: true, signal: stop.signal };
  const cover = document.createElement('div');
  let timer: ReturnType<typeof setTimeout> | undefined;

  function coverTap(event: MouseEvent): void {
    const target = event.target as Element;
    // A click that a key or a script made has no count.
    if (event.detail === 0 || !target.closest(CONTROL) || target.closest(REPEATABLE)) return;
    cover.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; touch-action: manipulation;
      width: ${FINGER_PX}px; height: ${FINGER_PX}px;
      left: ${event.clientX - FINGER_PX / 2}px; top: ${event.clientY - FINGER_PX / 2}px`;
    document.body.append(cover);
    clearTimeout(timer);
    timer = setTimeout(() => cover.remove(), DOUBLE_TAP_MS);
  }

  /** A tap on the cover must not move the focus, or count as one outside an open menu. */
  function swallow(event: MouseEvent): void {
    // By position, because a modal <dialog> opens above the cover.
    const { left, right, top, bottom } = cover.getBoundingClientRect();
    const { clientX: x, clientY: y } = event;
    if (event.detail === 0 || x <= left || x >= right || y <= top || y >= bottom) return;
    event.stopImmediatePropagation();
    event.preventDefault();
  }

  window.addEventListener('mousedown', swallow, options);
  window.addEventListener('click', swallow, options);
  window.addEventListener('click', coverTap, options);
  return () => stop.abort();
}
