import { drawDayRatePence, drawExpiry, KIT_ITEM_NAME } from "../market/inputs";
import { defineRequest, type OperationInput } from "./operation";
import { OPEN_PENCILS, selectApplications, selectJobs, selectPencils } from "./subjects";

const OFFERED_PENCILS = selectPencils("status = 'offered'");

function drawOffer({ random, jobId, crewUserId, dates }: OperationInput) {
  return {
    ...drawExpiry(random),
    jobId,
    crewUserId,
    dates: random.drawBoolean() ? dates : [random.pickItem(dates)],
    dayRatePence: drawDayRatePence(random),
    kit: random.drawBoolean(0.3) ? [{ name: KIT_ITEM_NAME }] : [],
  };
}

export const pencilOperations = [
  defineRequest("POST /pencils", {
    weight: 120,
    actor: "production",
    subject: selectJobs("status = 'open'"),
    body: (input) => drawOffer({ ...input, jobId: input.id }),
  }),
  defineRequest("POST /pencils", {
    weight: 10,
    actor: "production",
    subject: selectApplications("status = 'applied'"),
    body: drawOffer,
  }),
  defineRequest("POST /pencils", {
    weight: 2,
    actor: "production",
    subject: selectApplications("status = 'declined'"),
    body: drawOffer,
  }),
  defineRequest("POST /pencils/{id}/accept", {
    weight: 110,
    actor: "crew",
    subject: OFFERED_PENCILS,
  }),
  defineRequest("POST /pencils/{id}/decline", { weight: 6, actor: "crew", subject: OPEN_PENCILS }),
  defineRequest("POST /pencils/{id}/release", {
    weight: 6,
    actor: "production",
    subject: OPEN_PENCILS,
  }),
];
