import type { Cv } from "@dailies/api/cvs";
import { findCv, updatePhotoUrl, upsertCv } from "@dailies/db/queries/cvs";
import { deleteFile, insertFile } from "@dailies/db/queries/files";
import { getFileUrl } from "@dailies/rules/files";

import type { ActorContext } from "../context";
import { prepareFile } from "../files/prepare";
import { requireOwnProfile } from "../profiles/require-profile";
import { getOwnCv, runCvChange } from "./cv";

const PHOTO_SIZE_PIXELS = 320;

async function replacePhoto(
  tx: ActorContext,
  crewUserId: string,
  photoFileId: string | null,
): Promise<Cv> {
  const previous = await findCv(tx.db, crewUserId);
  await upsertCv(tx.db, { crewUserId, photoFileId });
  await updatePhotoUrl(tx.db, crewUserId, photoFileId && getFileUrl(photoFileId));
  if (previous?.photoFileId) await deleteFile(tx.db, previous.photoFileId);
  return getOwnCv(tx);
}

export async function savePhoto(context: ActorContext, photo: Blob): Promise<Cv> {
  await requireOwnProfile(context);
  const file = await prepareFile(photo, {
    field: "photo",
    acceptsPdf: false,
    resize: { width: PHOTO_SIZE_PIXELS, height: PHOTO_SIZE_PIXELS },
  });
  return runCvChange(context, async (tx, crewUserId) => {
    const fileId = await insertFile(tx.db, { ...file, ownerUserId: crewUserId, isPublic: true });
    return replacePhoto(tx, crewUserId, fileId);
  });
}

export function removePhoto(context: ActorContext): Promise<Cv> {
  return runCvChange(context, (tx, crewUserId) => replacePhoto(tx, crewUserId, null));
}
