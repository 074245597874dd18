import { IconSearch } from "@tabler/icons-react";
import { lazy, Suspense, useEffect, useState } from "react";

import { Button } from "@/components/ui/button";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { useIsOnline } from "@dailies/client/http/use-is-online";

const CommandPalette = lazy(() => import("./command-palette"));

const SHORTCUT_LABEL = navigator.userAgent.includes("Mac") ? "⌘ K" : "Ctrl K";

export function SearchButton() {
  const [isOpen, setIsOpen] = useState(false);
  // Both the palette's code and its results come from the server.
  const isOnline = useIsOnline();

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      if (event.key !== "k" || !(event.metaKey || event.ctrlKey)) return;
      event.preventDefault();
      setIsOpen(isOnline);
    }
    document.addEventListener("keydown", handleKeyDown);
    return () => document.removeEventListener("keydown", handleKeyDown);
  }, [isOnline]);

  return (
    <div className="relative flex items-center">
      <Button
        variant="ghost"
        size="icon"
        aria-label="Search Dailies"
        aria-keyshortcuts="Control+K Meta+K"
        disabled={!isOnline}
        onClick={() => setIsOpen(true)}
        className="font-normal lg:w-47.5! lg:justify-start lg:gap-1.5 lg:border lg:px-3 lg:[&_svg]:size-4"
      >
        <IconSearch aria-hidden />
        <span className="text-[0.8125rem] max-lg:hidden">{COMMON_LABELS.search}</span>
      </Button>
      <kbd
        aria-hidden
        className="text-muted pointer-events-none absolute right-3 text-[0.6875rem] max-lg:hidden"
      >
        {SHORTCUT_LABEL}
      </kbd>
      <Suspense>{isOpen && <CommandPalette onClose={() => setIsOpen(false)} />}</Suspense>
    </div>
  );
}
