import type { Clock } from "@dailies/core/ports/clock";

export const systemClock: Clock = { now: () => new Date() };
