import { Link, useLocation } from "@tanstack/react-router";

import { useAccount } from "@dailies/client/accounts/queries";

import { listNavigationItems } from "./navigation";

/** Links in the header on a wide screen, and a bottom tab bar on a narrow one. */
export function MainNavigation() {
  const items = listNavigationItems(useAccount());
  const pathname = useLocation({ select: (location) => location.pathname });
  return (
    <nav
      aria-label="Main"
      className="max-md:bg-card flex max-md:fixed max-md:inset-x-0 max-md:bottom-0 max-md:border-t max-md:pb-[env(safe-area-inset-bottom)] md:ml-1"
    >
      {items.map(({ to, label, icon: ItemIcon, pathPrefixes = [], Badge }) => (
        <Link
          key={to}
          to={to}
          aria-current={pathPrefixes.some((prefix) => pathname.startsWith(prefix)) || undefined}
          className="rounded-control text-muted hover:text-foreground max-md:[&[aria-current]]:text-primary md:[&[aria-current]]:text-foreground relative flex min-h-11 items-center justify-center whitespace-nowrap -outline-offset-2 transition-colors max-md:h-15 max-md:flex-1 max-md:flex-col max-md:gap-0.5 max-md:text-[0.6875rem] md:gap-1.5 md:px-2 lg:px-3.25 md:[&[aria-current]]:font-semibold"
        >
          <ItemIcon aria-hidden stroke={1.6} className="md:hidden" />
          {label}
          {Badge && (
            <span className="flex empty:hidden max-md:absolute max-md:top-1.5 max-md:left-[55%]">
              <Badge />
            </span>
          )}
        </Link>
      ))}
    </nav>
  );
}
