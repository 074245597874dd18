import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { StatusTag } from "@/components/ui/status-tag";
import { Text } from "@/components/ui/text";
import type { BookingDetail } from "@dailies/api/types.gen";
import { useWithdrawCancellation } from "@dailies/client/cancellations/forms";
import { CANCELLATION_LABELS } from "@dailies/client/cancellations/labels";
import { useCancellationSummary } from "@dailies/client/cancellations/summary";

import { AnswerButton } from "./answer-button";

export function CancellationCard({ booking }: { booking: BookingDetail }) {
  const summary = useCancellationSummary(booking);
  const withdrawal = useWithdrawCancellation(booking.id);
  if (!summary) return null;
  return (
    <Card>
      <StatusTag tone={summary.tone} label={summary.status} />
      {summary.statements.map(({ label, text }) => (
        <View key={label} className="gap-1.5">
          <Text variant="strong">{label}</Text>
          {text ? (
            <View className="border-input border-l-2 pl-3">
              <Text>{text}</Text>
            </View>
          ) : null}
        </View>
      ))}
      {summary.description ? <Text variant="caption">{summary.description}</Text> : null}
      {summary.action === "answer" && <AnswerButton booking={booking} />}
      {summary.action === "withdraw" && (
        <Button
          label={CANCELLATION_LABELS.withdraw}
          variant="secondary"
          size="small"
          isPending={withdrawal.isPending}
          onPress={() => withdrawal.mutate()}
        />
      )}
    </Card>
  );
}
