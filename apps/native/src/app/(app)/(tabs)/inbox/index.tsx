import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import { InvoiceList } from "@/components/invoices/invoice-list";
import { ReviewInbox } from "@/components/reviews/review-inbox";
import { ThreadList } from "@/components/threads/thread-list";
import type { ScreenProps } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import {
  getInboxTab,
  INBOX_TABS,
  INBOX_TABS_LABEL,
  type InboxTab,
} from "@dailies/client/inbox/tabs";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

/** Each panel is a `ListScreen` that passes on the title and children that it receives. */
const PANELS: Record<InboxTab, ComponentType<ScreenProps>> = {
  messages: ThreadList,
  invoices: InvoiceList,
  reviews: ReviewInbox,
};

export default function InboxScreen() {
  const tab = getInboxTab(useLocalSearchParams().tab).value;
  const Panel = PANELS[tab];
  return (
    <Panel title={SCREEN_TITLES.inbox}>
      <Segmented
        label={INBOX_TABS_LABEL}
        options={INBOX_TABS}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
    </Panel>
  );
}
