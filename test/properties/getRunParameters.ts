const DEFAULT_SEED = 20270109;

/** Long enough for any `PROPERTY_RUN_COUNT` that is practical to run. */
export const PROPERTY_TIMEOUT_MS = process.env.PROPERTY_RUN_COUNT
  ? 3_600_000
  : 120_000;

/** `PROPERTY_RUN_COUNT` and `PROPERTY_SEED` override the values that CI uses. */
export function getRunParameters(defaultRunCount: number): {
  numRuns: number;
  seed: number;
} {
  return {
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? DEFAULT_SEED),
  };
}
