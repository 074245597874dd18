const PREVIEW_LENGTH = 140;

/** Shortens a message to one line of at most `PREVIEW_LENGTH` code points. */
export function toPreview(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, " "));
  if (characters.length <= PREVIEW_LENGTH) return characters.join("");
  return `${characters.slice(0, PREVIEW_LENGTH - 1).join("")}…`;
}
