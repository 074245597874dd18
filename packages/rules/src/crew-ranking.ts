/** The weights of a crew member's ranking score, in integer points. A union card has none. */
export const RANKING = {
  pointsPerStar: 1500,
  /** A rating is smoothed as if it included `priorRatingCount` reviews of `priorRating` stars. */
  priorRating: 4.5,
  priorRatingCount: 5,
  insurancePoints: 600,

  otherGradePenalty: 2500,
  penaltyPerGradeStep: 250,

  penaltyPerMile: 15,
  maxPenalisedMiles: 200,

  penaltyPerStaleDay: 10,
  maxPenalisedStaleDays: 90,

  /** Each of these two is scaled by the fraction of the dates that it applies to. */
  pencilledPenalty: 2000,
  blockedPenalty: 8000,
  /** Exceeds the range of all other points, so that crew who can work none of the dates come last. */
  allDatesBlockedPenalty: 100_000,
} as const;

export interface GradePenalty {
  grade: string;
  penalty: number;
}

/** Returns `grades`, which are in seniority order, with the closest to `jobGrade` first. */
export function listGradePenalties(grades: string[], jobGrade: string): GradePenalty[] {
  const jobGradeIndex = grades.indexOf(jobGrade);
  const penalties = grades.map((grade, index) => {
    const stepCount = Math.abs(index - jobGradeIndex);
    const penalty = RANKING.otherGradePenalty + stepCount * RANKING.penaltyPerGradeStep;
    return { grade, penalty: stepCount === 0 ? 0 : penalty };
  });
  return penalties.sort((first, second) => first.penalty - second.penalty);
}
