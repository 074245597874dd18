import IconExternalLink from "@tabler/icons-react-native/IconExternalLink";
import { openURL } from "expo-linking";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { DATA_CREDITS, DATA_CREDITS_INTRODUCTION } from "@dailies/rules/data-credits";

export default function DataCreditsScreen() {
  return (
    <Screen
      title={SCREEN_TITLES.dataCredits}
      subtitle={DATA_CREDITS_INTRODUCTION}
      isRefreshable={false}
    >
      {DATA_CREDITS.map(({ title, statements, links }) => (
        <Section key={title} title={title}>
          <Card>
            {statements.map((statement) => (
              <Text key={statement} className="text-sm">
                {statement}
              </Text>
            ))}
            {links.map(({ label, url }) => (
              <Button
                key={url}
                role="link"
                label={label}
                icon={IconExternalLink}
                variant="secondary"
                size="small"
                onPress={() => openURL(url)}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
