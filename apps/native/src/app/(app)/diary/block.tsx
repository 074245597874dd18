import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { WeekdaysField } from "@/components/day-blocks/weekdays-field";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { DatesField } from "@/components/ui/date-picker";
import { FormScreen } from "@/components/ui/form-screen";
import { QueryScreen } from "@/components/ui/query-boundary";
import { SegmentedField } from "@/components/ui/segmented";
import { SelectField } from "@/components/ui/select";
import { FormSkeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useClient } from "@dailies/client/context";
import {
  BLOCK_KIND_OPTIONS,
  BLOCK_LABELS,
  useBlockForm,
} from "@dailies/client/day-blocks/block-form";
import { DIARY_LABELS } from "@dailies/client/diary/labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { parseDateSearch } from "@dailies/client/url-params";

function BlockForm() {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const { date } = parseDateSearch(useLocalSearchParams());
  const { form, calendar, fromOptions, toOptions, pencilHolders, declineConsent } = useBlockForm(
    date,
    () => {
      toasts.showSuccess(BLOCK_LABELS.saved);
      goBack();
    },
  );
  return (
    <FormScreen
      eyebrow={SCREEN_TITLES.calendar}
      title={DIARY_LABELS.blockDays}
      subtitle={BLOCK_LABELS.description}
      form={form}
      submitLabel={BLOCK_LABELS.submit}
    >
      <form.Field name="kind">
        {(field) => (
          <SegmentedField field={field} label={BLOCK_LABELS.kind} options={BLOCK_KIND_OPTIONS} />
        )}
      </form.Field>
      {form.values.kind === "dates" && (
        <form.Field name="dates">
          {(field) => <DatesField field={field} label={COMMON_LABELS.dates} calendar={calendar} />}
        </form.Field>
      )}
      {form.values.kind === "weekly" && (
        <>
          <form.Field name="weekdays">{(field) => <WeekdaysField field={field} />}</form.Field>
          <form.Field name="from">
            {(field) => (
              <SelectField field={field} label={BLOCK_LABELS.from} options={fromOptions} />
            )}
          </form.Field>
          <form.Field name="to">
            {(field) => <SelectField field={field} label={BLOCK_LABELS.to} options={toOptions} />}
          </form.Field>
        </>
      )}
      {declineConsent && (
        <Card className="bg-primary-tint gap-2">
          <Text>{BLOCK_LABELS.declineReason}</Text>
          {pencilHolders.map((holder, index) => (
            <Text key={index} variant="caption">
              {holder}
            </Text>
          ))}
          <Checkbox {...declineConsent} />
        </Card>
      )}
      <form.Field name="note">
        {(field) => <TextField field={field} label={DIARY_LABELS.privateNote} isOptional />}
      </form.Field>
    </FormScreen>
  );
}

/** The form needs the calendar to name the pencils that a block would decline. */
export default function BlockScreen() {
  const query = useQuery(getRollingCalendarQuery(useClient()));
  return (
    <QueryScreen
      eyebrow={SCREEN_TITLES.calendar}
      title={DIARY_LABELS.blockDays}
      query={query}
      skeleton={<FormSkeleton fieldCount={3} />}
    >
      {() => <BlockForm />}
    </QueryScreen>
  );
}
