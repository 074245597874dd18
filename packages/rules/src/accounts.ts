export const USER_ROLES = ["crew", "production"] as const;
export type UserRole = (typeof USER_ROLES)[number];

export function getOtherRole(role: UserRole): UserRole {
  return role === "crew" ? "production" : "crew";
}
