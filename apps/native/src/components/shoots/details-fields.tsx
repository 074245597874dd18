import { TextField } from "@/components/ui/text-field";
import { SHOOT_FIELD_TEXT, type ShootForm } from "@dailies/client/shoots/shoot-form";

export function RequiredFields({ form }: { form: ShootForm }) {
  return (
    <>
      <form.Field name="name">
        {(field) => <TextField field={field} {...SHOOT_FIELD_TEXT.name} />}
      </form.Field>
      <form.Field name="postcode">
        {(field) => (
          <TextField
            field={field}
            autoCapitalize="characters"
            autoCorrect={false}
            {...SHOOT_FIELD_TEXT.postcode}
          />
        )}
      </form.Field>
    </>
  );
}

export function OptionalFields({ form }: { form: ShootForm }) {
  return (
    <>
      <form.Field name="callTime">
        {(field) => (
          <TextField
            field={field}
            keyboardType="numbers-and-punctuation"
            isOptional
            {...SHOOT_FIELD_TEXT.callTime}
          />
        )}
      </form.Field>
      <form.Field name="poNumber">
        {(field) => (
          <TextField field={field} autoCorrect={false} isOptional {...SHOOT_FIELD_TEXT.poNumber} />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <TextField field={field} multiline isOptional {...SHOOT_FIELD_TEXT.description} />
        )}
      </form.Field>
    </>
  );
}
