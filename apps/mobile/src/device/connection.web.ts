export function watchConnection(onChange: (online: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  report();
  addEventListener('online', report);
  addEventListener('offline', report);
  return () => {
    removeEventListener('online', report);
    removeEventListener('offline', report);
  };
}
