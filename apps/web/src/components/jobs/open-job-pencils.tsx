import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { ExpandableList } from "@/components/ui/expandable-list";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useOpenJobPencils } from "@dailies/client/pencils/open-pencils";

export function OpenJobPencils({ jobId }: { jobId: string }) {
  const list = useOpenJobPencils(jobId);
  return (
    <PagedList list={list} empty={null} skeleton={<ListSkeleton rowCount={1} />}>
      {(pencils) => (
        <ExpandableList items={pencils} initialCount={3}>
          {(pencil) => <ProductionPencilCard key={pencil.id} pencil={pencil} />}
        </ExpandableList>
      )}
    </PagedList>
  );
}
