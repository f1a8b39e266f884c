import type { ReactNode } from 'react';
import { inStoreStrings } from '../../strings/in-store.ts';
import { useStrings } from '../../strings/language.ts';
import { LanguageButton } from './LanguageButton.tsx';

export function PairingForm({
  refused,
  onKey,
}: {
  refused: boolean;
  onKey: (key: string) => void;
}): ReactNode {
  const t = useStrings(inStoreStrings);
  return (
    <main className="centred">
      <form className="slip stack" action={(form) => onKey(String(form.get('key')).trim())}>
        <h1>{t.notPaired}</h1>
        <p>{t.pairAdvice}</p>
        <label className="stack tight">
          {t.deviceKey}
          <input name="key" required pattern="\s*[!-~]+\s*" autoComplete="off" autoCapitalize="off" />
        </label>
        {refused && (
          <p role="alert" className="danger">
            {t.keyRefused}
          </p>
        )}
        <button type="submit" className="primary">
          {t.pair}
        </button>
        <LanguageButton />
      </form>
    </main>
  );
}
