/** A tap this soon after another, and this near it, is the same intention. */
export const SECOND_TAP = { withinMs: 400, withinPoints: 28 } as const;
