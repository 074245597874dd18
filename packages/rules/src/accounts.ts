export const USER_ROLES = ["crew", "production"] as const;
export type UserRole = (typeof USER_ROLES)[number];
