import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import {
  OUTSIDE_PENCIL_LABELS,
  useOutsidePencilForm,
} from "@dailies/client/outside-pencils/outside-pencil-form";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { parseDateSearch } from "@dailies/client/url-params";

export default function OutsidePencilScreen() {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const { date } = parseDateSearch(useLocalSearchParams());
  const { data: calendar } = useQuery(getRollingCalendarQuery(useClient()));
  const form = useOutsidePencilForm(date, () => {
    toasts.showSuccess(OUTSIDE_PENCIL_LABELS.saved);
    goBack();
  });
  return (
    <FormScreen
      eyebrow={SCREEN_TITLES.calendar}
      title={OUTSIDE_PENCIL_LABELS.title}
      subtitle={OUTSIDE_PENCIL_LABELS.description}
      form={form}
      submitLabel={OUTSIDE_PENCIL_LABELS.submit}
    >
      <form.Field name="note">
        {(field) => (
          <TextField
            field={field}
            label={DIARY_LABELS.privateNote}
            hint={OUTSIDE_PENCIL_LABELS.noteHint}
          />
        )}
      </form.Field>
      <form.Field name="dates">
        {(field) => <DatesField field={field} label={COMMON_LABELS.dates} calendar={calendar} />}
      </form.Field>
    </FormScreen>
  );
}
