import { TextareaField, TextField } from "@/components/ui/text-field";
import { SHOOT_FIELD_TEXT, type ShootForm } from "@dailies/client/shoots/shoot-form";

export function DetailsFields({ form }: { form: ShootForm }) {
  return (
    <>
      <form.Field name="name">
        {(field) => <TextField field={field} autoComplete="off" {...SHOOT_FIELD_TEXT.name} />}
      </form.Field>
      <div className="grid gap-5 sm:grid-cols-3">
        <form.Field name="postcode">
          {(field) => (
            <TextField field={field} autoCapitalize="characters" {...SHOOT_FIELD_TEXT.postcode} />
          )}
        </form.Field>
        <form.Field name="callTime">
          {(field) => <TextField field={field} isOptional {...SHOOT_FIELD_TEXT.callTime} />}
        </form.Field>
        <form.Field name="poNumber">
          {(field) => <TextField field={field} isOptional {...SHOOT_FIELD_TEXT.poNumber} />}
        </form.Field>
      </div>
      <form.Field name="description">
        {(field) => <TextareaField field={field} isOptional {...SHOOT_FIELD_TEXT.description} />}
      </form.Field>
    </>
  );
}
