import type { ReactNode } from "react";
import { View } from "react-native";
import { twMerge } from "tailwind-merge";

import { Touchable } from "./touchable";

interface CardProps {
  children: ReactNode;
  className?: string;
  /** Makes the card one link. Screen readers cannot reach controls nested inside a link. */
  onPress?: () => void;
}

export function Card({ children, className, onPress }: CardProps) {
  const cardClasses = twMerge("gap-3 rounded-card border border-line bg-card p-4", className);
  if (!onPress) return <View className={cardClasses}>{children}</View>;
  return (
    <Touchable role="link" className={cardClasses} onPress={onPress}>
      {children}
    </Touchable>
  );
}
