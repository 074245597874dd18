import { addCredit, editCredit, removeCredit } from "@dailies/core/cvs/credits";
import { getOwnCv, saveBio } from "@dailies/core/cvs/cv";
import { removePhoto, savePhoto } from "@dailies/core/cvs/photo";

import { signedIn } from "../orpc/context";

const { cvs } = signedIn;

export const cvsProcedures = {
  get: cvs.get.handler(({ context }) => getOwnCv(context)),
  saveBio: cvs.saveBio.handler(({ context, input }) => saveBio(context, input.bio)),
  savePhoto: cvs.savePhoto.handler(({ context, input }) => savePhoto(context, input.photo)),
  removePhoto: cvs.removePhoto.handler(({ context }) => removePhoto(context)),
  addCredit: cvs.addCredit.handler(({ context, input }) => addCredit(context, input)),
  editCredit: cvs.editCredit.handler(({ context, input }) => editCredit(context, input.id, input)),
  removeCredit: cvs.removeCredit.handler(({ context, input }) => removeCredit(context, input.id)),
};
