/** A browser drops the lock whenever the page is hidden, may grant it only after a tap, and offers none over plain HTTP. */
export function keepScreenAwake(): void {
  let lock: WakeLockSentinel | undefined;
  async function request(): Promise<void> {
    if (!lock || lock.released) lock = await navigator.wakeLock?.request('screen').catch(() => undefined);
  }
  for (const type of ['visibilitychange', 'pointerup']) document.addEventListener(type, request);
  void request();
}
