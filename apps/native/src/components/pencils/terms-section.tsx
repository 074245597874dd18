import IconBriefcase from "@tabler/icons-react-native/IconBriefcase";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Pencil } from "@dailies/api/types.gen";
import { listPencilTerms } from "@dailies/client/pencils/labels";
import { useToday } from "@dailies/client/time/hooks";

export function TermsSection({ pencil }: { pencil: Pencil }) {
  const terms = listPencilTerms(pencil, useToday());
  return (
    <Section title="The work">
      <Card>
        {terms.map(({ label, value }) => (
          <View key={label} accessible className="flex-row gap-3">
            <Text variant="muted" className="w-1/4">
              {label}
            </Text>
            <Text className="flex-1">{value}</Text>
          </View>
        ))}
      </Card>
      <LinkRow href={`/jobs/${pencil.jobId}`} icon={IconBriefcase} title="View job" />
    </Section>
  );
}
