import { Directory, File, Paths } from "expo-file-system";

export const SHARED_FILE_DIRECTORY = "shared-file";
/** Where expo-document-picker and expo-image-picker copy a chosen file. */
const PICKER_DIRECTORIES = ["DocumentPicker", "ImagePicker"];

export function deleteCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
}

export function deleteTemporaryFiles(): void {
  for (const name of [SHARED_FILE_DIRECTORY, ...PICKER_DIRECTORIES]) deleteCacheDirectory(name);
}

/** Replaces the content of the cache's `directoryName` with one file, and returns the file's URI. */
export function writeCacheFile(directoryName: string, fileName: string, bytes: Uint8Array): string {
  deleteCacheDirectory(directoryName);
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}
