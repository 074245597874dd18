import type { Client } from "../client";
import { getInvoicesQuery } from "../invoices/queries";
import { getPendingReviewsQuery } from "../reviews/queries";
import { getThreadsQuery } from "../threads/queries";

export const INBOX_TABS_LABEL = "Inbox sections";

export const INBOX_TABS = [
  {
    value: "messages",
    label: "Messages",
    prefetch: (client: Client) => client.queryClient.prefetchInfiniteQuery(getThreadsQuery(client)),
  },
  {
    value: "invoices",
    label: "Invoices",
    prefetch: (client: Client) =>
      client.queryClient.prefetchInfiniteQuery(getInvoicesQuery(client)),
  },
  {
    value: "reviews",
    label: "Reviews",
    prefetch: (client: Client) =>
      client.queryClient.prefetchInfiniteQuery(getPendingReviewsQuery(client)),
  },
] as const;

export type InboxTab = (typeof INBOX_TABS)[number]["value"];

/** Returns the tab that the `tab` URL parameter names, or the first one. */
export function getInboxTab(value: unknown) {
  return INBOX_TABS.find((tab) => tab.value === value) ?? INBOX_TABS[0];
}
