import { oc } from "@orpc/contract";
import * as z from "zod";

import { LIMITS } from "@dailies/rules/limits";

import { DeclinePencilIdsField } from "./calendar";
import { DayBlock } from "./day-blocks";
import { DateListField, defineLine, IdParam } from "./fields";

export const OutsidePencil = z
  .object({ id: z.string(), note: z.string(), dates: z.array(z.string()) })
  .meta({ id: "OutsidePencil" });
export type OutsidePencil = z.infer<typeof OutsidePencil>;

export const OutsidePencilInput = z.object({
  note: defineLine("Note", LIMITS.noteLength),
  dates: DateListField,
});
export type OutsidePencilInput = z.infer<typeof OutsidePencilInput>;

const ConversionInput = IdParam.extend({ declinePencilIds: DeclinePencilIdsField });
export type ConversionInput = z.infer<typeof ConversionInput>;

export const outsidePencilsContract = {
  create: oc
    .route({ method: "POST", path: "/outside-pencils", summary: "Note a pencil from elsewhere" })
    .input(OutsidePencilInput)
    .output(OutsidePencil),
  convert: oc
    .route({
      method: "POST",
      path: "/outside-pencils/{id}/block",
      summary: "Turn an outside pencil into a block",
    })
    .input(ConversionInput)
    .output(DayBlock),
  remove: oc
    .route({
      method: "DELETE",
      path: "/outside-pencils/{id}",
      successStatus: 204,
      summary: "Remove an outside pencil",
    })
    .input(IdParam)
    .output(z.void()),
};
