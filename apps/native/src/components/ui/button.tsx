import { twMerge } from "tailwind-merge";

import { Icon, type IconComponent } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

const VARIANTS = {
  primary: { container: "bg-primary", text: "text-background", color: "background" },
  secondary: { container: "bg-raised", text: "text-foreground", color: "foreground" },
  danger: { container: "bg-danger-tint", text: "text-danger", color: "danger" },
  ghost: { container: "", text: "text-muted", color: "muted" },
} as const;

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: "default" | "small";
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
}

export function Button({
  label,
  variant = "primary",
  size = "default",
  icon,
  isPending = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { container, text, color } = VARIANTS[variant];
  return (
    <Touchable
      haptic="press"
      disabled={disabled || isPending}
      aria-busy={isPending}
      className={twMerge(
        "flex-row items-center justify-center gap-2 rounded-control py-2",
        size === "small" ? "min-h-11 px-3.5" : "min-h-13 px-5",
        container,
        className,
      )}
      {...props}
    >
      {isPending && <Spinner aria-hidden color={color} />}
      {icon && !isPending && <Icon icon={icon} color={color} />}
      <Text variant="strong" className={twMerge("shrink text-center", text)}>
        {label}
      </Text>
    </Touchable>
  );
}
