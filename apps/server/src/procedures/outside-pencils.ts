import {
  convertOutsidePencil,
  createOutsidePencil,
  removeOutsidePencil,
} from "@dailies/core/outside-pencils/outside-pencils";

import { signedIn } from "../orpc/context";

const { create, convert, remove } = signedIn.outsidePencils;

export const outsidePencilsProcedures = {
  create: create.handler(({ context, input }) => createOutsidePencil(context, input)),
  convert: convert.handler(({ context, input }) => convertOutsidePencil(context, input)),
  remove: remove.handler(({ context, input }) => removeOutsidePencil(context, input.id)),
};
