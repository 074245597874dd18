import { View } from "react-native";

import { useExpandableText } from "@dailies/client/use-expandable-text";

import { Text } from "./text";
import { Touchable } from "./touchable";

interface ExpandableTextProps {
  text: string;
  /** The number of characters shown while collapsed. */
  previewLength?: number;
  variant?: "body" | "caption";
}

export function ExpandableText({ text, previewLength, variant }: ExpandableTextProps) {
  const state = useExpandableText(text, previewLength);
  return (
    <View>
      <Text selectable variant={variant}>
        {state.visibleText}
      </Text>
      {state.isExpandable && (
        <Touchable
          aria-expanded={state.isExpanded}
          className="min-h-11 justify-center self-start"
          onPress={state.toggleExpanded}
        >
          <Text variant="strong" className="text-sm underline">
            {state.toggleLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
