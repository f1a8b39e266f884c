interface Notice {
  /** Null for every store. */
  storeCodes: readonly string[] | null;
  startsAt: string;
  endsAt: string;
}

/** What is to be shown now at a store. With no store, only what concerns them all. */
export function noticesFor<N extends Notice>(
  notices: readonly N[],
  storeCode: string | null | undefined,
  nowMs: number,
): N[] {
  return notices.filter(
    ({ storeCodes, startsAt, endsAt }) =>
      Date.parse(startsAt) <= nowMs &&
      nowMs < Date.parse(endsAt) &&
      (storeCodes === null || storeCodes.some((code) => code === storeCode)),
  );
}
