import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { Pencil } from "@dailies/api/types.gen";

interface PencilLinkProps {
  pencil: Pencil;
  leading: ReactNode;
  title: string;
  lines: string[];
}

/** The part of a card that opens its pencil. */
export function PencilLink({ pencil, leading, title, lines }: PencilLinkProps) {
  return (
    <Touchable
      role="link"
      className="flex-row items-center gap-3"
      onPress={() => router.navigate(`/pencils/${pencil.id}`)}
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="caption">
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}
