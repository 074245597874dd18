import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { View } from "react-native";

import { UploadProgress } from "@/components/files/upload-progress";
import { AlertText } from "@/components/ui/alert-text";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { getAccountName } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";
import { CV_LABELS, CV_SECTIONS, REMOVE_PHOTO_CONFIRMATION } from "@dailies/client/cvs/labels";
import { usePhotoUpload, useRemovePhoto } from "@dailies/client/cvs/mutations";

export function PhotoEditor({ photoUrl }: { photoUrl: string | null }) {
  const { pickers, toasts } = useDevice();
  const account = useAccount();
  const { uploadPhoto, isUploading, percent, errorMessage } = usePhotoUpload();
  const removePhoto = useRemovePhoto();

  async function choosePhoto() {
    try {
      const photo = await pickers.pickPhoto({ isSquare: true });
      if (photo) uploadPhoto(photo);
    } catch {
      toasts.showError("That photo couldn’t be opened.");
    }
  }

  return (
    <Section title={CV_SECTIONS.photo.title}>
      <Card>
        <View className="flex-row items-center gap-4">
          <Avatar id={account.id} name={getAccountName(account)} photoUrl={photoUrl} size={88} />
          <View className="flex-1">
            <Button
              label={CV_LABELS.choosePhoto}
              icon={IconPhoto}
              variant="secondary"
              size="small"
              isPending={isUploading}
              onPress={choosePhoto}
            />
            {photoUrl !== null && (
              <ConfirmButton
                label={CV_LABELS.removePhoto}
                variant="ghost"
                size="small"
                confirmation={REMOVE_PHOTO_CONFIRMATION}
                isPending={removePhoto.isPending}
                onConfirm={removePhoto.mutate}
              />
            )}
          </View>
        </View>
        {isUploading && <UploadProgress percent={percent} />}
        <AlertText message={errorMessage} />
        <Text variant="caption">{CV_SECTIONS.photo.description}</Text>
      </Card>
    </Section>
  );
}
