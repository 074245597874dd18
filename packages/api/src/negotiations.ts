import { oc } from "@orpc/contract";
import * as z from "zod";

import { IdParam } from "./fields";
import { PencilDetail, PencilInput } from "./pencils";

const { dates, dayRatePence, expiresInHours } = PencilInput.shape;

export const CounterOfferInput = IdParam.extend({ dates, dayRatePence });
export type CounterOfferInput = z.infer<typeof CounterOfferInput>;

export const RenewalInput = IdParam.extend({ hours: expiresInHours });
export type RenewalInput = z.infer<typeof RenewalInput>;

const pencilWrite = oc.route({ method: "POST" }).output(PencilDetail);

export const negotiationsContract = {
  challenge: pencilWrite
    .route({
      path: "/pencils/{id}/challenge",
      summary: "Ask the pencils ahead to confirm or release",
    })
    .input(IdParam),
  requestRenewal: pencilWrite
    .route({ path: "/pencils/{id}/renewal", summary: "Ask for more time on a pencil" })
    .input(RenewalInput),
  acceptRenewal: pencilWrite
    .route({ path: "/pencils/{id}/renewal/accept", summary: "Extend a pencil as requested" })
    .input(IdParam),
  declineRenewal: pencilWrite
    .route({ path: "/pencils/{id}/renewal/decline", summary: "Keep a pencil's expiry" })
    .input(IdParam),
  counter: pencilWrite
    .route({
      path: "/pencils/{id}/counter",
      summary: "Answer an offer with fewer days or another rate",
    })
    .input(CounterOfferInput),
  reoffer: pencilWrite
    .route({
      path: "/pencils/{id}/reoffer",
      summary: "Offer a countered, expired or released pencil again",
      description: "Returns the new pencil, which covers the dates that are still available.",
    })
    .input(IdParam),
};
