import { type ClassValue, clsx } from "clsx";
import { extendTailwindMerge } from "tailwind-merge";

const mergeClasses = extendTailwindMerge({ extend: { theme: { radius: ["control", "card"] } } });

/** Joins class names. A later Tailwind class overrides an earlier one for the same property. */
export function cn(...classValues: ClassValue[]): string {
  return mergeClasses(clsx(classValues));
}
