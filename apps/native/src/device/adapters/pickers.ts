import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

import type { ChosenFile } from "@dailies/api/files";

import type { Pickers } from "../pickers";
import { DateDialog } from "./date-dialog";

function toFormPart(uri: string, name?: string | null): ChosenFile & { uri: string } {
  const file = new File(uri);
  // Android refuses a form part without a content type.
  const type = file.type || "application/octet-stream";
  return { uri, type, name: name ?? file.name, size: file.size };
}

export const pickers: Pickers = {
  async pickPhoto(options) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: options?.isSquare,
      aspect: [1, 1],
      // The server reads no HEIC. A quality below 1 converts it on Android, and this mode on iOS.
      quality: 0.9,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    return asset ? toFormPart(asset.uri, asset.fileName) : null;
  },
  async pickDocument(contentTypes) {
    const { assets } = await getDocumentAsync({ type: contentTypes });
    const asset = assets?.[0];
    return asset ? toFormPart(asset.uri, asset.name) : null;
  },
  DateDialog,
};
