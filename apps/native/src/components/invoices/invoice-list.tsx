import IconDownload from "@tabler/icons-react-native/IconDownload";
import IconFileInvoice from "@tabler/icons-react-native/IconFileInvoice";
import { router } from "expo-router";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ListScreen } from "@/components/ui/list-screen";
import type { ScreenProps } from "@/components/ui/screen";
import { useClient } from "@dailies/client/context";
import { INVOICE_LABELS, useEmptyInvoicesText } from "@dailies/client/invoices/labels";
import { getInvoicesQuery } from "@dailies/client/invoices/queries";
import { usePagedList } from "@dailies/client/paging";

import { InvoiceRow } from "./invoice-row";

function ExportButton() {
  return (
    <Button
      label={INVOICE_LABELS.export}
      icon={IconDownload}
      variant="secondary"
      size="small"
      className="-my-px"
      onPress={() => router.navigate("/invoices/export")}
    />
  );
}

export function InvoiceList(screen: ScreenProps) {
  const list = usePagedList(getInvoicesQuery(useClient()));
  const { actionLabel, ...emptyText } = useEmptyInvoicesText();
  const action = actionLabel !== null && (
    <Button label={actionLabel} role="link" size="small" onPress={() => router.navigate("/home")} />
  );
  return (
    <ListScreen
      {...screen}
      action={list.items.length > 0 && <ExportButton />}
      list={list}
      getKey={(invoice) => invoice.id}
      renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={<EmptyState icon={IconFileInvoice} action={action} {...emptyText} />}
    />
  );
}
