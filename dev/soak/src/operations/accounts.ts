import { drawProfile } from "../market/inputs";
import { defineRequest, type Operation } from "./operation";

export const accountOperations: Operation[] = [
  defineRequest("PATCH /me", {
    weight: 2,
    actor: "party",
    body: () => ({ phone: "07700 900456" }),
  }),
  defineRequest("PUT /profile", {
    weight: 6,
    actor: "crew",
    body: ({ random }) => drawProfile(random),
  }),
  defineRequest("PUT /alert-prefs", {
    weight: 4,
    actor: "party",
    body: ({ random }) => ({ pushToken: `device-token-${random.drawInteger(1, 30)}` }),
  }),
  defineRequest("POST /notifications/read", { weight: 8, actor: "party", body: () => ({}) }),
  defineRequest("POST /sign-out", { weight: 2, actor: "party" }),
];
