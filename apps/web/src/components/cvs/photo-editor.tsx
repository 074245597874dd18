import { IconPhoto } from "@tabler/icons-react";
import { type ChangeEvent, useRef } from "react";

import { UploadProgress } from "@/components/files/upload-progress";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FieldError } from "@/components/ui/field-error";
import { SettingsSection } from "@/components/ui/settings-section";
import { getAccountName } from "@dailies/client/accounts/labels";
import { useAccount } from "@dailies/client/accounts/queries";
import { CV_LABELS, CV_SECTIONS, REMOVE_PHOTO_CONFIRMATION } from "@dailies/client/cvs/labels";
import { usePhotoUpload, useRemovePhoto } from "@dailies/client/cvs/mutations";

export function PhotoEditor({ photoUrl }: { photoUrl: string | null }) {
  const account = useAccount();
  const inputRef = useRef<HTMLInputElement>(null);
  const { uploadPhoto, isUploading, percent, errorMessage } = usePhotoUpload();
  const removePhoto = useRemovePhoto();

  function handleFileChange({ currentTarget }: ChangeEvent<HTMLInputElement>) {
    const photo = currentTarget.files?.[0];
    if (photo) uploadPhoto(photo);
    // Otherwise, retrying with the same file fires no event.
    currentTarget.value = "";
  }

  return (
    <SettingsSection {...CV_SECTIONS.photo}>
      <div className="flex items-center gap-4">
        <Avatar id={account.id} name={getAccountName(account)} photoUrl={photoUrl} size="lg" />
        <div className="flex flex-wrap gap-2">
          <input
            ref={inputRef}
            hidden
            type="file"
            accept="image/jpeg,image/png,image/webp"
            onChange={handleFileChange}
          />
          <Button
            icon={IconPhoto}
            isPending={isUploading}
            onClick={() => inputRef.current?.click()}
          >
            {CV_LABELS.choosePhoto}
          </Button>
          {photoUrl && (
            <ConfirmDialog
              {...REMOVE_PHOTO_CONFIRMATION}
              trigger={<Button variant="ghost">{CV_LABELS.removePhoto}</Button>}
              onConfirm={removePhoto.mutateAsync}
            />
          )}
        </div>
      </div>
      {isUploading && <UploadProgress percent={percent} />}
      {errorMessage && <FieldError>{errorMessage}</FieldError>}
    </SettingsSection>
  );
}
