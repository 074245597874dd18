export const FILES_PATH = "/api/files";

/** Returns the file's URL relative to the server's origin. */
export function getFileUrl(fileId: string): string {
  return `${FILES_PATH}/${fileId}`;
}
