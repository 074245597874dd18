import { Linking, Platform, Share } from "react-native";

import { ActionButton } from "@/components/calendar/action-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import {
  FEED_DESCRIPTION,
  FEED_TITLE,
  OPEN_FEED_LABEL,
  toWebcalUrl,
  useFeedAction,
} from "@dailies/client/diary/feed";

function FeedLink({ feedUrl }: { feedUrl: string }) {
  const { toasts } = useDevice();
  const reportError = () =>
    toasts.showError("That didn’t open. Press and hold the link to copy it.");
  return (
    <>
      <Text selectable className="text-sm">
        {feedUrl}
      </Text>
      {/* Android has no built-in handler for webcal: URLs. */}
      {Platform.OS === "ios" && (
        <Button
          variant="secondary"
          size="small"
          label={OPEN_FEED_LABEL}
          onPress={() => Linking.openURL(toWebcalUrl(feedUrl)).catch(reportError)}
        />
      )}
      <Button
        variant="secondary"
        size="small"
        label="Share link"
        onPress={() => Share.share({ message: feedUrl }).catch(reportError)}
      />
    </>
  );
}

export function FeedSection({ feedUrl }: { feedUrl: string | null }) {
  const action = useFeedAction(feedUrl);
  return (
    <Section title={FEED_TITLE}>
      <Card>
        <Text variant="caption">{FEED_DESCRIPTION}</Text>
        {feedUrl !== null && <FeedLink feedUrl={feedUrl} />}
        <ActionButton action={action} size="small" />
      </Card>
    </Section>
  );
}
