import IconMail from "@tabler/icons-react-native/IconMail";
import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { QueryBoundary } from "@/components/ui/query-boundary";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useClient } from "@dailies/client/context";
import type { LegalDocument } from "@dailies/client/legal/document";
import { getOperatorQuery } from "@dailies/client/legal/queries";

const SKELETON_SECTION_COUNT = 4;

function TextSkeleton() {
  return Array.from({ length: SKELETON_SECTION_COUNT }, (_, index) => (
    <View key={index} className="gap-3">
      <Skeleton className="h-3 w-24" />
      <Skeleton className="h-4" />
      <Skeleton className="h-4 w-2/3" />
    </View>
  ));
}

export function LegalScreen({ document }: { document: LegalDocument }) {
  const query = useQuery(getOperatorQuery(useClient()));
  const email = query.data?.email;
  return (
    <Screen title={document.title} subtitle={document.summary}>
      <QueryBoundary query={query} skeleton={<TextSkeleton />}>
        {(operator) =>
          document.listSections(operator).map(({ heading, paragraphs }) => (
            <Section key={heading} title={heading}>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph} selectable>
                  {paragraph}
                </Text>
              ))}
            </Section>
          ))
        }
      </QueryBoundary>
      {email ? (
        <Button
          role="link"
          label="Write to us"
          icon={IconMail}
          variant="secondary"
          onPress={() => openURL(`mailto:${email}`)}
        />
      ) : null}
    </Screen>
  );
}
