import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { useThemeColor } from "@/hooks/use-theme-color";

/** Fills its parent with the diagonal lines of a pencilled day. The parent clips the corners. */
export function Hatching() {
  const patternId = useId();
  const color = useThemeColor("primary");
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={9} height={9} patternUnits="userSpaceOnUse">
            <Path
              d="M-1 1l2-2M0 9l9-9M8 10l2-2"
              stroke={color}
              strokeOpacity={0.28}
              strokeWidth={1.5}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
