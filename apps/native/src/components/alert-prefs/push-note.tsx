import IconBellOff from "@tabler/icons-react-native/IconBellOff";
import { Linking } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Note } from "@/components/ui/note";
import {
  type PushStatus,
  usePushStatus,
  useRequestPushPermission,
} from "@/notifications/push-status";

const STATUS_NOTES: Record<Exclude<PushStatus, "granted">, string> = {
  requestable: "On this phone, alerts show only in the app until you allow notifications.",
  denied: "Notifications are off in this phone’s settings, so alerts show only in the app.",
  unavailable: "This phone can’t receive push at the moment, so alerts show only in the app.",
};

/** Renders only while push cannot reach this device. */
export function PushNote() {
  const status = usePushStatus();
  const request = useRequestPushPermission();
  if (!status || status === "granted") return null;
  return (
    <Card>
      <Note icon={IconBellOff}>{STATUS_NOTES[status]}</Note>
      {status === "requestable" && (
        <Button
          size="small"
          label="Allow notifications"
          isPending={request.isPending}
          onPress={() => request.mutate()}
        />
      )}
      {status === "denied" && (
        <Button
          variant="secondary"
          size="small"
          label="Allow in phone settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Card>
  );
}
