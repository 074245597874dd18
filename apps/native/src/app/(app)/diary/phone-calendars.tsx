import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import { useMutation } from "@tanstack/react-query";
import { Linking } from "react-native";

import { useOtherCalendarsQuery } from "@/calendar-sources/hooks";
import { DeviceCalendarsForm } from "@/components/calendar-sources/device-calendars-form";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { useDevice } from "@/device/device";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function PermissionPrompt() {
  const { deviceCalendar } = useDevice();
  const request = useMutation({ mutationFn: () => deviceCalendar.requestPermission() });
  const isDenied = request.data === false;
  return (
    <EmptyState
      icon={IconCalendar}
      title={isDenied ? "Calendar access is off" : "Dailies needs calendar access"}
      description="Events are read on this phone. Only your busy dates are sent to Dailies."
      action={
        isDenied ? (
          <Button label="Open phone settings" onPress={() => Linking.openSettings()} />
        ) : (
          <Button
            label={COMMON_LABELS.continue}
            isPending={request.isPending}
            onPress={() => request.mutate()}
          />
        )
      }
    />
  );
}

export default function PhoneCalendarsScreen() {
  const query = useOtherCalendarsQuery();
  if (query.data?.length) return <DeviceCalendarsForm calendars={query.data} />;
  return (
    <Screen eyebrow={SCREEN_TITLES.calendar} title="Phone calendars">
      <QueryBoundary query={query}>
        {(calendars) =>
          calendars === null ? (
            <PermissionPrompt />
          ) : (
            <EmptyState
              icon={IconCalendar}
              title="No calendars on this phone"
              description="Add an account in your phone’s calendar app, then come back."
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
