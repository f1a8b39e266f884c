/** A survey score, from a frown (1) to a big smile (5). */
export type FaceLevel = 1 | 2 | 3 | 4 | 5;

export interface FaceShape {
  /** Paths in a 48 by 48 box, drawn with a round line. */
  lines: string;
  /** Paths that are filled too. */
  solids: string;
}

const DOT_EYES =
  'M15.6 20a1.4 1.8 0 1 0 2.8 0a1.4 1.8 0 1 0-2.8 0M29.6 20a1.4 1.8 0 1 0 2.8 0a1.4 1.8 0 1 0-2.8 0';

export const FACE_SHAPES: Readonly<Record<FaceLevel, FaceShape>> = {
  1: { lines: 'M12.5 16l7-3M35.5 16l-7-3M15 35.5c3-9 15-9 18 0', solids: DOT_EYES },
  2: { lines: 'M16 33.5c4-5 12-5 16 0', solids: DOT_EYES },
  3: { lines: 'M16.5 31h15', solids: DOT_EYES },
  4: { lines: 'M15 28.5c4 7.5 14 7.5 18 0', solids: DOT_EYES },
  5: { lines: 'M13 20.5c1.5-5 6.5-5 8 0M27 20.5c1.5-5 6.5-5 8 0', solids: 'M14 27h20c-1 13-19 13-20 0z' },
};

/** Not enough answers: a question mark, since any face could be read as a verdict. */
export const UNKNOWN_FACE: FaceShape = { lines: 'M18 18c0-8 12-8 12 0c0 5-6 5-6 10M24 35h.1', solids: '' };
