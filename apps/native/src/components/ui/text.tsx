import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { twMerge } from "tailwind-merge";

const VARIANT_CLASSES = {
  title: "font-display text-[34px] leading-[42px] text-foreground",
  heading: "font-display text-2xl text-foreground",
  strong: "font-strong text-base text-foreground",
  body: "font-sans text-base text-foreground",
  muted: "font-sans text-base text-muted",
  caption: "font-sans text-sm text-muted",
  eyebrow: "font-mono text-xs uppercase tracking-[1px] text-muted",
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
}

export function Text({ variant = "body", className, ...props }: TextProps) {
  return (
    <NativeText
      className={twMerge(VARIANT_CLASSES[variant], className)}
      maxFontSizeMultiplier={variant === "title" ? 1.3 : 2}
      {...props}
    />
  );
}
