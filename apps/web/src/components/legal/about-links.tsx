import { Link } from "@tanstack/react-router";

import { cn } from "@/lib/cn";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

export function AboutLinks({ className }: { className?: string }) {
  return (
    <nav
      aria-label={SCREEN_TITLES.about}
      className={cn("flex flex-wrap gap-x-6 gap-y-1", className)}
    >
      <Link to="/privacy" className="link py-1">
        {SCREEN_TITLES.privacy}
      </Link>
      <Link to="/terms" className="link py-1">
        {SCREEN_TITLES.terms}
      </Link>
      <Link to="/data-credits" className="link py-1">
        {SCREEN_TITLES.dataCredits}
      </Link>
    </nav>
  );
}
