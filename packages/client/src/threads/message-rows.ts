import type { Message, Thread } from "@dailies/api/types.gen";
import { formatDay } from "@dailies/rules/date-format";
import type { IsoDate } from "@dailies/rules/dates";
import { toLondonDate, toLondonTime } from "@dailies/rules/london-time";

import type { OutboxEntry } from "./storage";

const MASKED_NOTE =
  "We hid a phone number or e-mail address. You can share them once a booking is paid.";

export interface MessageRow {
  /** The same before and after the server stores the message. */
  key: string;
  date: IsoDate;
  /** Set on the first row of each day. */
  dayLabel?: string;
  isOwnSide: boolean;
  senderName: string;
  text: string;
  /** The time or the delivery state. */
  caption: string;
  /** Tells the sender why the text differs from what they typed. */
  note?: string;
  /** Set once the server has stored the message. */
  messageId?: string;
  /** Set while the message is in the outbox. */
  entry?: OutboxEntry;
}

interface Viewer {
  thread: Thread;
  userId: string;
  today: IsoDate;
  isOnline: boolean;
}

function toStoredRow(message: Message, { thread, userId }: Viewer): MessageRow {
  const createdAt = new Date(message.createdAt);
  const time = toLondonTime(createdAt);
  const isOwn = message.senderUserId === userId;
  const isFromCrew = message.senderUserId === thread.crewUserId;
  const isOwnSide = isFromCrew === (userId === thread.crewUserId);
  const sideName = isFromCrew ? thread.crew.displayName : thread.company.name;
  // Several people can write for a company, so the caption names the one who did.
  const personName =
    isOwn || isFromCrew ? null : (message.senderName ?? (isOwnSide ? "A colleague" : null));
  return {
    key: `${message.senderUserId}:${message.clientId}`,
    date: toLondonDate(createdAt),
    isOwnSide,
    senderName: isOwn ? "You" : sideName,
    text: message.text,
    caption: personName ? `${personName} · ${time}` : time,
    note: isOwn && message.isMasked ? MASKED_NOTE : undefined,
    messageId: message.id,
  };
}

function toUnsentRow(entry: OutboxEntry, { userId, today, isOnline }: Viewer): MessageRow {
  const pendingCaption = isOnline ? "Sending…" : "Sending when you’re back online";
  return {
    key: `${userId}:${entry.clientId}`,
    date: today,
    isOwnSide: true,
    senderName: "You",
    text: entry.text,
    caption: entry.failure === null ? pendingCaption : `Not sent. ${entry.failure}`,
    entry,
  };
}

/** Merges `messages` (newest first) and the outbox's `entries` into rows, oldest first. */
export function buildMessageRows(
  messages: Message[],
  entries: OutboxEntry[],
  viewer: Viewer,
): MessageRow[] {
  const storedRows = messages.map((message) => toStoredRow(message, viewer)).reverse();
  const storedKeys = new Set(storedRows.map((row) => row.key));
  const unsentRows = entries
    .map((entry) => toUnsentRow(entry, viewer))
    .filter((row) => !storedKeys.has(row.key));

  return [...storedRows, ...unsentRows].map((row, index, rows) => {
    if (row.date === rows[index - 1]?.date) return row;
    const dayLabel = row.date === viewer.today ? "Today" : formatDay(row.date, viewer.today);
    return { ...row, dayLabel };
  });
}
