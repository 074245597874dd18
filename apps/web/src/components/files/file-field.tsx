import { Field as BaseField } from "@base-ui/react/field";
import { IconFile, IconUpload } from "@tabler/icons-react";

import { type BoundFieldProps, Field } from "@/components/ui/field";
import type { ChosenFile } from "@dailies/api/files";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { getFieldError } from "@dailies/client/forms/field";

interface FileFieldProps extends BoundFieldProps<ChosenFile | null> {
  accept: string;
}

/** The transparent input covers the whole area, so the browser handles both presses and drops. */
export function FileField({ field, accept, ...labelProps }: FileFieldProps) {
  const file = field.state.value;
  const FileIcon = file ? IconFile : IconUpload;
  return (
    <Field {...labelProps} error={getFieldError(field)}>
      <div className="rounded-control border-input hover:bg-raised in-data-invalid:border-danger outline-primary relative flex flex-col items-center gap-1 border border-dashed px-4 py-6 text-center transition-colors has-focus-visible:outline-2">
        <FileIcon aria-hidden stroke={1.5} className="text-muted" />
        <span className="max-w-full font-semibold">{file?.name ?? COMMON_LABELS.chooseFile}</span>
        <span className="text-muted text-[0.8125rem]">
          {file ? "Choose another" : "or drop it here"}
        </span>
        <BaseField.Control
          type="file"
          accept={accept}
          className="absolute inset-0 w-full cursor-pointer opacity-0"
          onChange={({ currentTarget }) => {
            const chosenFile = currentTarget.files?.[0];
            if (chosenFile) field.handleChange(chosenFile);
            // Otherwise, choosing the same file again after editing it fires no event.
            currentTarget.value = "";
          }}
        />
      </div>
    </Field>
  );
}
