import IconFile from "@tabler/icons-react-native/IconFile";
import IconFileText from "@tabler/icons-react-native/IconFileText";
import IconPhoto from "@tabler/icons-react-native/IconPhoto";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { type BoundFieldProps, Field } from "@/components/ui/field";
import { ListRow } from "@/components/ui/list-row";
import { useDevice } from "@/device/device";
import type { ChosenFile } from "@dailies/api/files";
import { CV_LABELS } from "@dailies/client/cvs/labels";
import { getFieldError } from "@dailies/client/forms/field";

export function DocumentField({ field, label, hint }: BoundFieldProps<ChosenFile | null>) {
  const { pickers, toasts } = useDevice();
  const file = field.state.value;

  async function chooseFile(pickFile: () => Promise<ChosenFile | null>) {
    try {
      const chosenFile = await pickFile();
      if (chosenFile) field.handleChange(chosenFile);
    } catch {
      toasts.showError("That file couldn’t be opened.");
    }
  }

  return (
    <Field label={label} hint={hint} error={getFieldError(field)}>
      {file && <ListRow icon={IconFile} title={file.name} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={CV_LABELS.choosePhoto}
          icon={IconPhoto}
          variant="secondary"
          className="grow px-3"
          onPress={() => chooseFile(() => pickers.pickPhoto())}
        />
        <Button
          label="Choose PDF"
          icon={IconFileText}
          variant="secondary"
          className="grow px-3"
          onPress={() => chooseFile(() => pickers.pickDocument(["application/pdf"]))}
        />
      </View>
    </Field>
  );
}
