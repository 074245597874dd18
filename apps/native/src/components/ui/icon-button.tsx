import { twMerge } from "tailwind-merge";

import type { ThemeColor } from "@/hooks/use-theme-color";

import { Icon, type IconComponent } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  /** The accessible name. */
  label: string;
  icon: IconComponent;
  color?: ThemeColor;
}

export function IconButton({ label, icon, color, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={twMerge("size-11 items-center justify-center", className)}
      {...props}
    >
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}
