// Tailwind finds a class only if it is written in full. Each app's stylesheet has an @source for this file.

const AVATAR_CLASSES = [
  "bg-avatar-0",
  "bg-avatar-1",
  "bg-avatar-2",
  "bg-avatar-3",
  "bg-avatar-4",
  "bg-avatar-5",
];

/** Returns the background class of the user or company `id`. */
export function getAvatarClass(id: string): string | undefined {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_CLASSES[checksum % AVATAR_CLASSES.length];
}

/** Each tone's background class and text class. */
export const TONE_CLASSES = {
  neutral: ["bg-raised", "text-muted"],
  primary: ["bg-primary-tint", "text-primary"],
  free: ["bg-free-tint", "text-free"],
  booked: ["bg-booked-tint", "text-booked"],
  danger: ["bg-danger-tint", "text-danger"],
};
export type Tone = keyof typeof TONE_CLASSES;
