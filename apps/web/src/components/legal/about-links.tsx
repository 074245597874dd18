import { Link } from "@tanstack/react-router";

import { cn } from "@/lib/cn";

export function AboutLinks({ className }: { className?: string }) {
  return (
    <nav aria-label="About" className={cn("flex flex-wrap gap-x-6 gap-y-1", className)}>
      <Link to="/privacy" className="link py-1">
        Privacy
      </Link>
      <Link to="/terms" className="link py-1">
        Terms of use
      </Link>
      <Link to="/data-credits" className="link py-1">
        Data credits
      </Link>
    </nav>
  );
}
