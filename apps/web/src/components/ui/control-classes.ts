// Classes that several primitives share.

export const INPUT_CLASSES =
  "min-h-11 w-full min-w-0 rounded-control border border-input bg-background px-3 text-base text-foreground placeholder:text-muted/80 focus-visible:-outline-offset-1 focus-visible:outline-primary disabled:opacity-50 data-invalid:border-danger data-invalid:outline-danger sm:text-sm";

export const POPUP_CLASSES =
  "rounded-card border border-foreground/25 bg-card text-foreground shadow-2xl shadow-black/60 outline-none";

export const OPTION_LIST_CLASSES =
  "max-h-[min(22rem,var(--available-height))] max-w-(--available-width) min-w-(--anchor-width) overflow-y-auto overscroll-contain p-1.5";

export const OPTION_CLASSES =
  "flex min-h-9 w-full cursor-pointer items-center gap-2.5 rounded-lg px-2.5 py-1.5 text-left -outline-offset-2 select-none data-disabled:opacity-50 data-highlighted:bg-raised pointer-coarse:min-h-11 [&_svg]:size-4 [&_svg]:shrink-0";

export const CHIP_CLASSES =
  "inline-flex min-h-7.5 items-center gap-1.5 rounded-full border px-3 text-[0.8125rem] transition-colors select-none hover:bg-raised disabled:opacity-50 pointer-coarse:min-h-11 [&_svg]:size-3.5 [&_svg]:shrink-0";
