import { createFileRoute, Link, Outlet } from "@tanstack/react-router";

import { NotFound } from "@/components/shell/not-found";
import { STAFF_SECTIONS } from "@/components/staff/sections";
import { useAccount } from "@dailies/client/accounts/queries";

export const Route = createFileRoute("/_app/staff")({ component: StaffLayout });

function StaffLayout() {
  if (!useAccount().isStaff) return <NotFound />;
  return (
    <div className="grid grid-cols-1 gap-x-10 gap-y-6 lg:grid-cols-[11.5rem_minmax(0,1fr)]">
      <nav aria-label="Staff console" className="self-start lg:sticky lg:top-22">
        <p className="eyebrow text-muted mb-3 lg:mt-3 lg:px-3">Staff console</p>
        <div className="flex flex-wrap gap-1 lg:flex-col">
          {STAFF_SECTIONS.map(({ to, label, icon: SectionIcon }) => (
            <Link
              key={to}
              to={to}
              activeOptions={{ includeSearch: false }}
              className="rounded-control text-muted hover:text-foreground [&[aria-current]]:bg-raised [&[aria-current]]:text-foreground flex min-h-11 items-center gap-2.5 px-3 transition-colors [&[aria-current]]:font-semibold"
            >
              <SectionIcon aria-hidden stroke={1.6} className="size-4.5 max-lg:hidden" />
              {label}
            </Link>
          ))}
        </div>
      </nav>
      <div>
        <Outlet />
      </div>
    </div>
  );
}
