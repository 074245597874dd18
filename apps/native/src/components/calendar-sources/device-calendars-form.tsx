import {
  DeviceSelection,
  readDeviceSelection,
  saveDeviceSelection,
} from "@/calendar-sources/device-import";
import { Card } from "@/components/ui/card";
import { Checkbox } from "@/components/ui/checkbox";
import { Field } from "@/components/ui/field";
import { FormScreen } from "@/components/ui/form-screen";
import { SwitchField } from "@/components/ui/switch";
import { useDevice } from "@/device/device";
import type { OtherCalendar } from "@/device/device-calendar";
import { useGoBack } from "@/hooks/use-go-back";
import { FREE_EVENTS_OPTION, SOURCES_DESCRIPTION } from "@dailies/client/calendar-sources/labels";
import { useClient } from "@dailies/client/context";
import { getFieldError } from "@dailies/client/forms/field";
import { useApiForm } from "@dailies/client/forms/use-api-form";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function DeviceCalendarsForm({ calendars }: { calendars: OtherCalendar[] }) {
  const client = useClient();
  const device = useDevice();
  const selection = readDeviceSelection(device);
  const form = useApiForm({
    defaultValues: {
      calendarIds: calendars
        .map(({ id }) => id)
        .filter((id) => selection?.calendarIds.includes(id)),
      includesFreeEvents: selection?.includesFreeEvents ?? false,
    },
    schema: DeviceSelection,
    send: (input) => saveDeviceSelection(client, device, input),
    onSuccess: useGoBack(),
  });

  function selectCalendar(id: string, isSelected: boolean) {
    const otherIds = form.values.calendarIds.filter((otherId) => otherId !== id);
    form.setFieldValue("calendarIds", isSelected ? [...otherIds, id] : otherIds);
  }

  return (
    <FormScreen
      eyebrow={SCREEN_TITLES.calendar}
      title="Phone calendars"
      subtitle={SOURCES_DESCRIPTION}
      form={form}
      submitLabel="Use these calendars"
    >
      <form.Field name="calendarIds">
        {(field) => (
          <Field hint="Read again each time you open Dailies." error={getFieldError(field)}>
            <Card>
              {calendars.map(({ id, title, accountName }) => (
                <Checkbox
                  key={id}
                  label={title}
                  hint={accountName}
                  value={field.state.value.includes(id)}
                  onChange={(isSelected) => selectCalendar(id, isSelected)}
                />
              ))}
            </Card>
          </Field>
        )}
      </form.Field>
      <form.Field name="includesFreeEvents">
        {(field) => <SwitchField field={field} {...FREE_EVENTS_OPTION} />}
      </form.Field>
    </FormScreen>
  );
}
