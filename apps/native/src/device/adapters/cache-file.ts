import { Directory, File, Paths } from "expo-file-system";

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

/** Replaces the content of the cache's `directoryName` with one file, and returns the file's URI. */
export function writeCacheFile(directoryName: string, fileName: string, bytes: Uint8Array): string {
  deleteCacheDirectory(directoryName);
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}
