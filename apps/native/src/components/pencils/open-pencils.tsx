import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { RetryRow } from "@/components/ui/retry-row";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { NO_OPEN_PENCILS } from "@dailies/client/pencils/labels";
import { useOpenPencils } from "@dailies/client/pencils/queries";

import { PencilCard } from "./pencil-card";

export function OpenPencils() {
  const { items, isPending, error, retry, hasMore, isLoadingMore, loadMore } = useOpenPencils();
  const isEmpty = items.length === 0 && !isPending && !error;
  return (
    <Section title="Open pencils">
      {items.map((pencil) => (
        <PencilCard key={pencil.id} pencil={pencil} />
      ))}
      {isPending && <SkeletonRows rowCount={1} />}
      {isEmpty && (
        <Card>
          <Text variant="caption">{NO_OPEN_PENCILS}</Text>
        </Card>
      )}
      {error && <RetryRow error={error} onRetry={retry} />}
      {hasMore && !error && (
        <Button
          label="Show more"
          variant="secondary"
          isPending={isLoadingMore}
          onPress={loadMore}
        />
      )}
    </Section>
  );
}
