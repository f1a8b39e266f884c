import type { ReactNode } from 'react';

/** More would be too small to read across a room. */
const MOST_SHOWN = 9;
/** The room under a panel's heading, in the board's `--unit`, on the widest screens. */
const PANEL = { width: 41, height: 31 };
/** In ems of the board's monospace. */
const DIGIT_WIDTH = 0.61;
const GAP = 0.7;
const LINE_HEIGHT = 1.05;

/** The largest type in which the labels fit, in whichever number of columns allows it. */
function largestSize(labels: string[], height: number): number {
  const digits = Math.max(...labels.map(({ length }) => length));
  const sizes = labels.map((_, index) => {
    const columns = index + 1;
    const rows = Math.ceil(labels.length / columns);
    return Math.min(
      PANEL.width / (columns * digits * DIGIT_WIDTH + index * GAP),
      height / (rows * LINE_HEIGHT),
    );
  });
  return Math.max(0, ...sizes);
}

interface Props {
  title: string;
  numbers: number[];
  /** Of its panel's height. */
  share: number;
  look?: 'calling' | 'held';
}

export function Numbers({ title, numbers, share, look }: Props): ReactNode {
  const labels = numbers.map(String);
  if (labels.length > MOST_SHOWN)
    labels.splice(MOST_SHOWN - 1, Infinity, `+${labels.length - MOST_SHOWN + 1}`);
  const fontSize = `calc(${largestSize(labels, share * PANEL.height)} * var(--unit))`;
  return (
    <section aria-label={title} className={look}>
      <h2>{title}</h2>
      <ol style={{ fontSize, lineHeight: LINE_HEIGHT, columnGap: `${GAP}em` }}>
        {labels.map((label) => (
          <li key={label} className={label.startsWith('+') ? 'more' : undefined}>
            {label}
          </li>
        ))}
      </ol>
    </section>
  );
}
