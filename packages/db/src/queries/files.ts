import { eq } from "drizzle-orm";

import type { Database } from "../client";
import { requireRow } from "../rows";
import { files } from "../schema/files";

export type FileRow = typeof files.$inferSelect;

/** Returns the new file's id. */
export async function insertFile(db: Database, file: Omit<FileRow, "id">): Promise<string> {
  return requireRow(await db.insert(files).values(file).returning({ id: files.id })).id;
}

export async function findFile(db: Database, id: string): Promise<FileRow | undefined> {
  const [file] = await db.select().from(files).where(eq(files.id, id));
  return file;
}

export async function deleteFile(db: Database, id: string): Promise<void> {
  await db.delete(files).where(eq(files.id, id));
}
