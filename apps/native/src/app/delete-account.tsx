import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { DownloadDataButton } from "@/components/data-exports/download-data-button";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmButton } from "@/components/ui/confirm-button";
import { Note } from "@/components/ui/note";
import { QueryScreen } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useDevice } from "@/device/device";
import { useSession } from "@/sessions/session";
import type { DeletionPreview } from "@dailies/api/types.gen";
import { useAccount } from "@dailies/client/accounts/queries";
import { BOOKING_LABELS } from "@dailies/client/bookings/labels";
import { useClient } from "@dailies/client/context";
import {
  DELETION_CONFIRMATION,
  DELETION_LABELS,
  listDeletionEffects,
} from "@dailies/client/deletions/labels";
import { useDeleteAccount } from "@dailies/client/deletions/mutations";
import { getDeletionPreviewQuery } from "@dailies/client/deletions/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

function DeletionDetails({ preview }: { preview: DeletionPreview }) {
  const effects = listDeletionEffects(useAccount(), preview);
  const { toasts } = useDevice();
  const session = useSession();
  const deletion = useDeleteAccount(async () => {
    await session.end();
    toasts.showSuccess(DELETION_LABELS.done);
  });
  const { blocker } = preview;
  return (
    <Screen
      title={SCREEN_TITLES.deleteAccount}
      subtitle={DELETION_LABELS.summary}
      footer={
        <ConfirmButton
          label={DELETION_LABELS.submit}
          variant="danger"
          confirmation={DELETION_CONFIRMATION}
          disabled={blocker !== null}
          isPending={deletion.isPending}
          onConfirm={deletion.mutate}
        />
      }
    >
      {blocker && (
        <Card className="border-primary">
          <Text>{blocker.message}</Text>
          <Button
            role="link"
            label={BOOKING_LABELS.view}
            variant="secondary"
            size="small"
            onPress={() => router.push(`/bookings/${blocker.bookingId}`)}
          />
        </Card>
      )}
      <DownloadDataButton />
      {effects.map(({ title, isErased, lines }) => (
        <Section key={title} title={title}>
          <Card>
            {lines.map((line) => (
              <Note key={line} icon={isErased ? IconTrash : IconArchive}>
                {line}
              </Note>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

export default function DeleteAccountScreen() {
  const query = useQuery(getDeletionPreviewQuery(useClient()));
  return (
    <QueryScreen
      title={SCREEN_TITLES.deleteAccount}
      query={query}
      skeleton={<SkeletonRows rowCount={2} />}
    >
      {(preview) => <DeletionDetails preview={preview} />}
    </QueryScreen>
  );
}
