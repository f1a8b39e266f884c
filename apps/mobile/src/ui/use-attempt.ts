import { useState } from 'react';

export interface Attempt {
  busy: boolean;
  failed: boolean;
  /** Resolves to whether the work succeeded. */
  run: (work: () => Promise<unknown>) => Promise<boolean>;
}

/** The state of a write to the device, which a screen must show when it fails. */
export function useAttempt(): Attempt {
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');
  return {
    busy: state === 'busy',
    failed: state === 'failed',
    async run(work) {
      setState('busy');
      const succeeded = await work().then(
        () => true,
        () => false,
      );
      setState(succeeded ? 'idle' : 'failed');
      return succeeded;
    },
  };
}
