/** In points, from the map's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Placement {
  /** From the pin's own point to where it is drawn. */
  dx: number;
  dy: number;
  inView: boolean;
}

type Size = Pick<Box, 'width' | 'height'>;

const GAP = 2;
const STEP = 6;
const STEPS = 30;

const steps = Array.from({ length: 2 * STEPS + 1 }, (_, at) => (at - STEPS) * STEP);
const NEAREST_FIRST = steps
  .flatMap((dx) => steps.map((dy) => ({ dx, dy, squared: dx * dx + dy * dy })))
  .sort((a, b) => a.squared - b.squared);

function touches(a: Box, b: Box): boolean {
  return (
    a.x < b.x + b.width + GAP &&
    b.x < a.x + a.width + GAP &&
    a.y < b.y + b.height + GAP &&
    b.y < a.y + a.height + GAP
  );
}

/** Along one axis: where a pin whose middle is beyond an edge must start to be wholly beyond it. */
function beyondEdge(start: number, length: number, room: number): number | undefined {
  const middle = start + length / 2;
  if (middle < 0) return Math.min(start, -length - GAP);
  return middle > room ? Math.max(start, room + GAP) : undefined;
}

function withinEdges(pin: Box, map: Size, dx: number, dy: number): Box {
  return {
    ...pin,
    x: Math.max(GAP, Math.min(pin.x + dx, map.width - pin.width - GAP)),
    y: Math.max(GAP, Math.min(pin.y + dy, map.height - pin.height - GAP)),
  };
}

function nearestFree(pin: Box, map: Size, taken: readonly Box[]): Box {
  for (const { dx, dy } of NEAREST_FIRST) {
    const box = withinEdges(pin, map, dx, dy);
    if (!taken.some((other) => touches(box, other))) return box;
  }
  return withinEdges(pin, map, 0, 0);
}

/**
 * Makes each pin a whole target. One whose point is in view moves to the nearest place that is clear of the edges,
 * the `obstacles` and the pins before it. One whose point is not moves out of sight, and leaves no sliver.
 */
export function placePins(pins: readonly Box[], map: Size, obstacles: readonly Box[]): Placement[] {
  const taken = [...obstacles];
  return pins.map((pin) => {
    const x = beyondEdge(pin.x, pin.width, map.width);
    const y = beyondEdge(pin.y, pin.height, map.height);
    const inView = x === undefined && y === undefined;
    const box = inView ? nearestFree(pin, map, taken) : { ...pin, x: x ?? pin.x, y: y ?? pin.y };
    if (inView) taken.push(box);
    return { dx: Math.round(box.x - pin.x), dy: Math.round(box.y - pin.y), inView };
  });
}
