/** `npm run faults` raises the kills to 100. The seed fixes the choices made, though not the machine's timing. */
export const KILLS = Number(process.env.FAULT_KILLS ?? 4);
export const SEED = Number(process.env.FAULT_SEED ?? 1);
export const IS_LONG = KILLS > 20;
export const TIMEOUT_MS = 600_000 + KILLS * 30_000;
