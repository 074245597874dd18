import type { Thread } from "@dailies/api/types.gen";
import { formatDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate, toLondonTime } from "@dailies/rules/london-time";
import { toPreview } from "@dailies/rules/threads";

import { useAccount, useIsCrew } from "../accounts/queries";
import { useToday } from "../time/hooks";
import { useOutboxEntries } from "./provider";

export function useEmptyInboxText() {
  const title = "No messages yet";
  return useIsCrew()
    ? ({
        title,
        description: "You can message a production once you’ve applied or been pencilled.",
        link: { label: "See matching jobs", path: "/home" },
      } as const)
    : ({
        title,
        description: "Message crew from their profile, their application or a pencil.",
        link: { label: "Find crew", path: "/crew" },
      } as const);
}

function formatMessageTime(instant: Date, today: IsoDate): string {
  const date = toLondonDate(instant);
  return date === today ? toLondonTime(instant) : formatDay(date, today);
}

/** Returns an inbox row's last line and time. An unsent message takes precedence. */
export function useThreadPreview({ id, lastMessage }: Thread) {
  const userId = useAccount().id;
  const today = useToday();
  const entries = useOutboxEntries(id);
  const failedEntry = entries.find((entry) => entry.failure !== null);
  const pendingEntry = entries.at(-1);

  function getText(): string {
    if (failedEntry) return `Not sent: ${failedEntry.text}`;
    if (pendingEntry) return `Sending: ${pendingEntry.text}`;
    if (!lastMessage) return "";
    return lastMessage.senderUserId === userId ? `You: ${lastMessage.text}` : lastMessage.text;
  }

  return {
    text: toPreview(getText()),
    time: lastMessage ? formatMessageTime(new Date(lastMessage.createdAt), today) : "",
    hasFailure: failedEntry !== undefined,
  };
}
