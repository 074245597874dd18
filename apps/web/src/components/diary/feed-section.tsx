import { IconCopy } from "@tabler/icons-react";
import { toast } from "sonner";

import { ActionButton } from "@/components/calendar/action-button";
import { Button } from "@/components/ui/button";
import { CardSection } from "@/components/ui/card-section";
import {
  FEED_DESCRIPTION,
  FEED_TITLE,
  OPEN_FEED_LABEL,
  toWebcalUrl,
  useFeedAction,
} from "@dailies/client/diary/feed";

async function copyLink(url: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(url);
    toast.success("Link copied");
  } catch {
    toast.error("The link couldn’t be copied. Select it and copy it yourself.");
  }
}

export function FeedSection({ feedUrl }: { feedUrl: string | null }) {
  const action = useFeedAction(feedUrl);
  return (
    <CardSection title={FEED_TITLE}>
      <p className="text-muted">{FEED_DESCRIPTION}</p>
      {feedUrl && (
        <p className="bg-background rounded-lg p-3 font-mono text-xs break-all select-all">
          {feedUrl}
        </p>
      )}
      <div className="flex flex-wrap items-center gap-2">
        {feedUrl && (
          <Button icon={IconCopy} onClick={() => copyLink(feedUrl)}>
            Copy link
          </Button>
        )}
        <ActionButton key={action.label} action={action} />
        {feedUrl && (
          <a className="link px-2 py-3" href={toWebcalUrl(feedUrl)}>
            {OPEN_FEED_LABEL}
          </a>
        )}
      </div>
    </CardSection>
  );
}
