import { ProductionPencilCard } from "@/components/pencils/production-pencil-card";
import { PagedList } from "@/components/ui/paged-list";
import { ListSkeleton } from "@/components/ui/skeleton";
import { useOpenJobPencils } from "@dailies/client/pencils/open-pencils";

export function OpenJobPencils({ jobId }: { jobId: string }) {
  const list = useOpenJobPencils(jobId);
  return (
    <PagedList list={list} empty={null} skeleton={<ListSkeleton rowCount={1} />}>
      {(pencils) =>
        pencils.map((pencil) => <ProductionPencilCard key={pencil.id} pencil={pencil} />)
      }
    </PagedList>
  );
}
