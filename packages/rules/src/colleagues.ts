export const INVITATION_LIFETIME_DAYS = 14;

/** The limit on a company's members and pending invitations together. */
export const MAX_COLLEAGUE_COUNT = 100;
