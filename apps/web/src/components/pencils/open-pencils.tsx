import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { NO_OPEN_PENCILS, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useOpenPencils } from "@dailies/client/pencils/open-pencils";

import { CrewPencilCard } from "./crew-pencil-card";

export function OpenPencils() {
  const list = useOpenPencils();
  return (
    <DetailSection title={PENCIL_LABELS.openPencils}>
      <PagedList
        list={list}
        skeleton={<ListSkeleton rowCount={1} />}
        empty={<Card className="text-muted">{NO_OPEN_PENCILS}</Card>}
      >
        {(pencils) => pencils.map((pencil) => <CrewPencilCard key={pencil.id} pencil={pencil} />)}
      </PagedList>
    </DetailSection>
  );
}
