/** The theme defines `avatar-0` to `avatar-5`. */
const AVATAR_COLOR_COUNT = 6;

export function getAvatarColorIndex(id: string): number {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return checksum % AVATAR_COLOR_COUNT;
}
