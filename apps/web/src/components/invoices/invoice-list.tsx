import { IconFileInvoice } from "@tabler/icons-react";

import { ButtonLink } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useClient } from "@dailies/client/context";
import { useEmptyInvoicesText } from "@dailies/client/invoices/labels";
import { getInvoicesQuery } from "@dailies/client/invoices/queries";
import { usePagedList } from "@dailies/client/paging";

import { ExportDialog } from "./export-dialog";
import { InvoiceRows } from "./invoice-rows";

export function InvoiceList() {
  const list = usePagedList(getInvoicesQuery(useClient()));
  const { actionLabel, ...emptyText } = useEmptyInvoicesText();
  const action = actionLabel && (
    <ButtonLink to="/home" variant="primary">
      {actionLabel}
    </ButtonLink>
  );
  return (
    <PagedList
      list={list}
      skeleton={<ListSkeleton hasAvatar={false} />}
      empty={<EmptyState icon={IconFileInvoice} action={action} {...emptyText} />}
    >
      {(invoices) => (
        <>
          <div className="flex items-center justify-between gap-3">
            <p className="eyebrow text-muted">Newest first</p>
            <ExportDialog />
          </div>
          <InvoiceRows invoices={invoices} />
        </>
      )}
    </PagedList>
  );
}
