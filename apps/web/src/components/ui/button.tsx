import { type Icon, IconLoader2 } from "@tabler/icons-react";
import { createLink } from "@tanstack/react-router";
import { cva, type VariantProps } from "class-variance-authority";
import type { ComponentProps } from "react";

import { cn } from "@/lib/cn";

const buttonVariants = cva(
  "rounded-control inline-flex shrink-0 items-center justify-center gap-2 text-center text-sm font-semibold transition select-none active:brightness-90 disabled:pointer-events-none disabled:opacity-50 aria-disabled:cursor-default [&_svg]:size-4 [&_svg]:shrink-0",
  {
    variants: {
      variant: {
        primary: "bg-primary text-background hover:brightness-105",
        secondary: "bg-raised text-foreground hover:brightness-125",
        ghost: "text-muted hover:bg-raised hover:text-foreground",
        danger: "bg-danger-tint text-danger hover:brightness-125",
      },
      size: {
        sm: "min-h-9 px-3.5 pointer-coarse:min-h-11",
        md: "min-h-10 px-4 pointer-coarse:min-h-11",
        lg: "min-h-12 px-6 text-base",
        icon: "size-9 pointer-coarse:size-11 [&_svg]:size-5",
      },
    },
    defaultVariants: { variant: "secondary", size: "md" },
  },
);

interface ButtonStyleProps extends VariantProps<typeof buttonVariants> {
  icon?: Icon;
}

export interface ButtonProps extends ComponentProps<"button">, ButtonStyleProps {
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps the keyboard focus. */
  isPending?: boolean;
}

export function Button({
  variant,
  size,
  icon: LeadingIcon,
  isPending = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      aria-disabled={isPending || undefined}
      className={cn(buttonVariants({ variant, size }), className)}
      onClick={isPending ? (event) => event.preventDefault() : onClick}
      {...props}
    >
      {isPending && <IconLoader2 aria-hidden className="motion-safe:animate-spin" />}
      {!isPending && LeadingIcon && <LeadingIcon aria-hidden />}
      {children}
    </button>
  );
}

/** A link styled as a button, for a download or another site. */
export function ButtonAnchor({
  variant,
  size,
  icon: LeadingIcon,
  className,
  children,
  ...props
}: ComponentProps<"a"> & ButtonStyleProps) {
  return (
    <a className={cn(buttonVariants({ variant, size }), className)} {...props}>
      {LeadingIcon && <LeadingIcon aria-hidden />}
      {children}
    </a>
  );
}

/** A typed router link styled as a button. */
export const ButtonLink = createLink(ButtonAnchor);
