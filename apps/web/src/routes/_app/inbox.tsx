import { createFileRoute } from "@tanstack/react-router";
import type { ComponentType } from "react";

import { InvoiceList } from "@/components/invoices/invoice-list";
import { ReviewInbox } from "@/components/reviews/review-inbox";
import { ThreadList } from "@/components/threads/thread-list";
import { PageHeader } from "@/components/ui/page-header";
import { Tabs } from "@/components/ui/tabs";
import {
  getInboxTab,
  INBOX_TABS,
  INBOX_TABS_LABEL,
  type InboxTab,
} from "@dailies/client/inbox/tabs";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export const Route = createFileRoute("/_app/inbox")({
  validateSearch: (search): { tab?: InboxTab } => ({
    tab: search.tab ? getInboxTab(search.tab).value : undefined,
  }),
  loaderDeps: ({ search }) => search,
  loader: ({ context: { client }, deps }) => void getInboxTab(deps.tab).prefetch(client),
  component: InboxPage,
});

const PANELS: Record<InboxTab, ComponentType> = {
  messages: ThreadList,
  invoices: InvoiceList,
  reviews: ReviewInbox,
};

function InboxPage() {
  const tab = getInboxTab(Route.useSearch().tab).value;
  const navigate = Route.useNavigate();
  const Panel = PANELS[tab];
  return (
    <div className="mx-auto max-w-4xl">
      <PageHeader title={SCREEN_TITLES.inbox} />
      <Tabs
        aria-label={INBOX_TABS_LABEL}
        tabs={INBOX_TABS}
        value={tab}
        onValueChange={(nextTab) => navigate({ search: { tab: nextTab }, replace: true })}
      >
        <Panel />
      </Tabs>
    </div>
  );
}
