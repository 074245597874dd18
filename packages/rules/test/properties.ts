import fc from "fast-check";

const SEED = 20_270_301;

export const instantArbitrary = fc.date({
  min: new Date("2003-01-01T00:00:00Z"),
  max: new Date("2060-12-31T00:00:00Z"),
  noInvalidDate: true,
});

export const dateArbitrary = instantArbitrary.map((instant) => instant.toISOString().slice(0, 10));

/** Checks `property` with a fixed seed, so that every run uses the same inputs. */
export function assertProperty<Inputs>(property: fc.IProperty<Inputs>, runCount = 500): void {
  fc.assert(property, { seed: SEED, numRuns: runCount });
}
