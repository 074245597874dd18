import { BADGE_TYPES } from "@dailies/rules/badges";

import { buildUpload, drawProfile } from "../market/inputs";
import { defineRequest, type OperationInput } from "./operation";
import { HAS_ENDED, selectBookings, selectCrewRecords } from "./subjects";

const ONE_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);
const PENDING_BADGES = selectCrewRecords("badges", "status = 'pending'");
const CREDITS = selectCrewRecords("credits");

const buildCredit = () => ({ title: "Night Shift", role: "1st AC", year: 2024 });
const drawBadgeParams = ({ random }: OperationInput) => ({ type: random.pickItem(BADGE_TYPES) });

export const profileOperations = [
  defineRequest("PUT /profile", {
    weight: 6,
    actor: "crew",
    body: ({ random }) => drawProfile(random),
  }),
  defineRequest("PUT /profile/bio", {
    weight: 1,
    actor: "crew",
    body: () => ({ bio: "Ten years in drama." }),
  }),
  defineRequest("PUT /profile/photo", {
    weight: 2,
    actor: "crew",
    body: () => buildUpload("photo", ONE_PIXEL_PNG),
  }),
  defineRequest("DELETE /profile/photo", { weight: 1, actor: "crew" }),
  defineRequest("POST /profile/credits", { weight: 3, actor: "crew", body: buildCredit }),
  defineRequest("PUT /profile/credits/{id}", {
    weight: 1,
    actor: "crew",
    subject: CREDITS,
    body: buildCredit,
  }),
  defineRequest("DELETE /profile/credits/{id}", { weight: 1, actor: "crew", subject: CREDITS }),
  defineRequest("PUT /badges/{type}", {
    weight: 6,
    actor: "crew",
    params: drawBadgeParams,
    body: ({ random, dates }) =>
      buildUpload("document", ONE_PIXEL_PNG, { expiresOn: random.pickItem(dates) }),
  }),
  defineRequest("DELETE /badges/{type}", { weight: 2, actor: "crew", params: drawBadgeParams }),
  defineRequest("POST /staff/badges/{id}/approve", {
    weight: 3,
    actor: "staff",
    subject: PENDING_BADGES,
  }),
  defineRequest("POST /staff/badges/{id}/reject", {
    weight: 2,
    actor: "staff",
    subject: PENDING_BADGES,
    body: () => ({ reason: "Too blurred to read." }),
  }),
  defineRequest("POST /bookings/{id}/reviews", {
    weight: 10,
    actor: "party",
    subject: selectBookings(`status = 'paid' and ${HAS_ENDED}`),
    body: ({ random }) => ({ stars: random.drawInteger(1, 5), text: "Would work together again." }),
  }),
];
