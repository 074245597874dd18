import { buildUpload, drawRole } from "../market/inputs";
import { defineRequest, type OperationInput } from "./operation";

const RATE_CARD = "Department,Grade,Day rate,Effective from\nCamera,1st AC,310,2027-04-01\n";

/** Just above the lowest drawn day rate, so that a minimum refuses few operations. */
function drawMinimum({ random, dates }: OperationInput) {
  const { department, grade } = drawRole(random);
  return { department, grade, minDayRatePence: 310_00, effectiveFrom: random.pickItem(dates) };
}

export const rateMinimumOperations = [
  defineRequest("PUT /staff/rate-minimums", { weight: 1, actor: "staff", body: drawMinimum }),
  defineRequest("POST /staff/rate-minimums/preview", {
    weight: 1,
    actor: "staff",
    body: () => buildUpload("file", RATE_CARD),
  }),
  defineRequest("POST /staff/rate-minimums/import", {
    weight: 1,
    actor: "staff",
    body: (input) => ({ rows: [drawMinimum(input), drawMinimum(input)] }),
  }),
  defineRequest("DELETE /staff/rate-minimums/{grade}/{effectiveFrom}", {
    weight: 2,
    actor: "staff",
    subject: "select grade as id, array[effective_from::text] as dates from rate_minimums",
    params: ({ random, id, dates }) => ({ grade: id, effectiveFrom: random.pickItem(dates) }),
  }),
];
