import { House } from 'lucide-react';
import type { ReactNode } from 'react';
import { boardStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';

/** More would be too small to read across a room. */
const MOST_SHOWN = 9;
/** In ems of the board's monospace. */
const DIGIT_WIDTH = 0.61;
const HOME_WIDTH = 0.45;
const CHAIR = { width: 1.3, height: 0.4 };
const GAP = 0.9;
const LINE_HEIGHT = 1.05;

interface Entry {
  number: number;
  chair?: number | null;
  fromHome?: boolean;
}

function widthOf({ number, chair, fromHome }: Entry): number {
  return Math.max(String(number).length * DIGIT_WIDTH + (fromHome ? HOME_WIDTH : 0), chair ? CHAIR.width : 0);
}

/** The largest type in which the cells fit their box, in whichever number of columns allows it. */
function largestSize(cells: number, entries: Entry[]): string {
  const width = Math.max(cells > entries.length ? 3 * DIGIT_WIDTH : 0, ...entries.map(widthOf));
  const height = LINE_HEIGHT + (entries.some(({ chair }) => chair) ? CHAIR.height : 0);
  const sizes = Array.from({ length: cells }, (_, index) => {
    const rows = Math.ceil(cells / (index + 1));
    return `min(100cqw / ${(index + 1) * width + index * GAP}, 100cqh / ${rows * height})`;
  });
  return `max(0px, ${sizes.join(', ')})`;
}

interface Props {
  title: string;
  entries: Entry[];
  /** Of its panel's height. */
  share: number;
  look?: 'calling' | 'held';
}

export function Numbers({ title, entries, share, look }: Props): ReactNode {
  const t = useStrings(inStoreStrings);
  const { fromHome: fromHomeLabel } = useStrings(boardStrings);
  const shown = entries.length > MOST_SHOWN ? entries.slice(0, MOST_SHOWN - 1) : entries;
  const fontSize = largestSize(Math.min(entries.length, MOST_SHOWN), shown);
  return (
    <section aria-label={title} className={look} style={{ flexGrow: share }}>
      <h2>{title}</h2>
      <div>
        <ol style={{ fontSize, lineHeight: LINE_HEIGHT, columnGap: `${GAP}em` }}>
          {shown.map(({ number, chair, fromHome }) => (
            <li key={number}>
              {number}
              {fromHome && <House role="img" aria-label={fromHomeLabel} />}
              {chair && <small> {t.chair(chair)}</small>}
            </li>
          ))}
          {shown !== entries && <li className="more">+{entries.length - shown.length}</li>}
        </ol>
      </div>
    </section>
  );
}
