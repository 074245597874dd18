import { useRouter } from "@tanstack/react-router";
import { type ReactNode, useEffect, useRef } from "react";

import { ButtonAnchor } from "@/components/ui/button";

import { Logo } from "./logo";
import { OfflineBanner } from "./offline-banner";

interface PageLayoutProps {
  logoPath?: "/" | "/home";
  /** Rendered in the header, after the logo. */
  header?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function PageLayout({ logoPath = "/", header, footer, children }: PageLayoutProps) {
  const router = useRouter();
  const mainRef = useRef<HTMLElement>(null);

  // A client-side navigation leaves the focus on the pressed link, so screen readers miss it.
  useEffect(
    () =>
      router.subscribe("onRendered", ({ fromLocation, pathChanged }) => {
        if (!fromLocation || !pathChanged || mainRef.current?.contains(document.activeElement)) {
          return;
        }
        mainRef.current?.focus({ preventScroll: true });
      }),
    [router],
  );

  return (
    <div className="flex min-h-dvh flex-col">
      <header className="bg-background sticky top-0 z-20 border-b">
        <ButtonAnchor
          href="#main"
          variant="primary"
          className="absolute top-2 left-2 z-10 not-focus:-translate-y-20 not-focus:opacity-0"
        >
          Skip to content
        </ButtonAnchor>
        <div className="page-column flex min-h-14.5 items-center gap-2">
          <Logo to={logoPath} />
          {header}
        </div>
        <OfflineBanner />
      </header>
      <main
        ref={mainRef}
        id="main"
        tabIndex={-1}
        className="page-column flex-1 pt-7.5 pb-28 outline-none"
      >
        {children}
      </main>
      {footer}
    </div>
  );
}
