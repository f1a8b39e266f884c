import type { Line, Press } from './store-line.ts';

/** The chair's latest press that has not been undone. */
export function lastPressAt({ presses }: Pick<Line, 'presses'>, chair: number): Press | null {
  const stands = ({ id, undoes }: Press): boolean => !undoes && !presses.some((other) => other.undoes === id);
  return presses.findLast((press) => press.chair === chair && stands(press)) ?? null;
}

/** How many chairs are working. Null until a chair's button has been pressed that day. */
export function workingChairs(line: Pick<Line, 'presses'>): number | null {
  const chairs = [...new Set(line.presses.map(({ chair }) => chair))];
  const lastPresses = chairs.flatMap((chair) => lastPressAt(line, chair) ?? []);
  return lastPresses.length > 0 ? lastPresses.filter(({ action }) => action !== 'break').length : null;
}

/** Who is on duty follows from the chairs, at a store that uses them. */
export function onDuty(line: Pick<Line, 'presses' | 'stylists'>): number {
  return workingChairs(line) ?? line.stylists;
}
