import { Directory, File, Paths } from "expo-file-system";

/** Replaces the content of the cache's `directoryName` with one file, and returns the file's URI. */
export function writeCacheFile(directoryName: string, fileName: string, bytes: Uint8Array): string {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(bytes);
  return file.uri;
}
