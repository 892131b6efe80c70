const BASE_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Returns a capped exponential delay, jittered so that a venue's phones do not retry together. */
export function computeBackoffMs(failureCount: number): number {
  const ceiling = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return ceiling * (0.5 + Math.random() / 2);
}
