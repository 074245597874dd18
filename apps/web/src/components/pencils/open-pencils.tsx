import { ButtonLink } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DetailSection } from "@/components/ui/detail-layout";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { NO_OPEN_PENCILS_NOTE, PENCIL_LABELS } from "@dailies/client/pencils/labels";
import { useHomePencils } from "@dailies/client/pencils/open-pencils";

import { CrewPencilCard } from "./crew-pencil-card";

export function OpenPencils() {
  const { list, allPencilsLabel } = useHomePencils();
  return (
    <DetailSection title={PENCIL_LABELS.openPencils}>
      <PagedList
        list={list}
        skeleton={<ListSkeleton rowCount={1} />}
        empty={<Card className="text-muted">{NO_OPEN_PENCILS_NOTE}</Card>}
      >
        {(pencils) => (
          <div className="grid grid-cols-1 gap-2.5 md:max-lg:grid-cols-2">
            {pencils.map((pencil) => (
              <CrewPencilCard key={pencil.id} pencil={pencil} />
            ))}
          </div>
        )}
      </PagedList>
      {allPencilsLabel && <ButtonLink to="/pencils">{allPencilsLabel}</ButtonLink>}
    </DetailSection>
  );
}
