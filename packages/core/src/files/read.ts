import { validate as isUuid } from "uuid";

import { type FileRow, findFile } from "@dailies/db/queries/files";

import type { Actor, Context } from "../context";
import { NotFoundError } from "../refusal";

/** Calls `requireActor` only when the file is not public. */
export async function requireReadableFile(
  { db }: Context,
  id: string,
  requireActor: () => Promise<Actor>,
): Promise<FileRow> {
  const file = isUuid(id) ? await findFile(db, id) : undefined;
  if (file?.isPublic) return file;
  const actor = await requireActor();
  if (file && (file.ownerUserId === actor.userId || actor.isStaff)) return file;
  throw new NotFoundError("file");
}
