import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { LinkRow } from "@/components/ui/link-row";
import { Rating } from "@/components/ui/rating";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { CompanySummary } from "@dailies/api/types.gen";
import { REVIEW_LABELS } from "@dailies/client/reviews/labels";

export function CompanyRating({ company }: { company: CompanySummary }) {
  if (company.isDeleted) return null;
  return (
    <Section title={REVIEW_LABELS.company}>
      <LinkRow
        href={`/companies/${company.id}/reviews`}
        leading={<Avatar id={company.id} name={company.name} />}
        title={company.name}
      >
        <View className="flex-row flex-wrap gap-x-2">
          <Rating average={company.ratingAvg} count={company.ratingCount} />
          {company.ratingCount > 0 && <Text variant="caption">{REVIEW_LABELS.read}</Text>}
        </View>
      </LinkRow>
    </Section>
  );
}
