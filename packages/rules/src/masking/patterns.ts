const CONTEXT_LENGTH = 80;

/** Builds a non-capturing group from the whitespace-separated regex sources in `alternatives`. */
export function buildAlternation(alternatives: string): string {
  return `(?:${alternatives.trim().split(/\s+/).join("|")})`;
}

/** Builds a case-insensitive pattern that matches a whole string against `alternatives`. */
export function buildWordPattern(alternatives: string): RegExp {
  return new RegExp(`^${buildAlternation(alternatives)}$`, "i");
}

/** Returns a bounded slice before `index`, so that a `$`-anchored pattern takes constant time. */
export function getTextBefore(text: string, index: number): string {
  return text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
}

/** Returns a bounded slice from `index`. */
export function getTextAfter(text: string, index: number): string {
  return text.slice(index, index + CONTEXT_LENGTH);
}
