import { useEffect, useState } from 'react';

/** State that clears itself, for what is true of one moment and must not greet the next person. */
export function usePassing<T>(shownMs: number): [T | undefined, (value: T | undefined) => void] {
  const [shown, setShown] = useState<{ value: T | undefined }>();
  useEffect(() => {
    const timer = shown && setTimeout(() => setShown(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [shown, shownMs]);
  return [shown?.value, (value) => setShown({ value })];
}
