export function describeConflictOfInterest(subject: string): string {
  return `This ${subject} concerns you or your company, so another member of staff must deal with it.`;
}
