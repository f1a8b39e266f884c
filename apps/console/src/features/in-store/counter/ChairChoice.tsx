import type { Chair } from '@salon/domain/line/chairs';
import type { ReactNode } from 'react';
import { inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';

interface Props {
  question: string;
  chairs: Chair[];
  onChoose: (chair: number) => void;
  /** The answer that is no one chair. */
  other: string;
  onOther: () => void;
}

export function ChairChoice({ question, chairs, onChoose, other, onOther }: Props): ReactNode {
  const t = useStrings(inStoreStrings);
  return (
    <div className="stack">
      <h2>{question}</h2>
      <div className="chair-choice">
        {chairs.map(({ number }) => (
          <button key={number} type="button" className="primary" onClick={() => onChoose(number)}>
            {t.chair(number)}
          </button>
        ))}
      </div>
      <button type="button" onClick={onOther}>
        {other}
      </button>
    </div>
  );
}
