import type { ReactNode } from "react";

import { PageLayout } from "@/components/shell/page-layout";
import { ButtonLink } from "@/components/ui/button";
import { PageHeader } from "@/components/ui/page-header";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";

import { AboutLinks } from "./about-links";

interface AboutLayoutProps {
  title: string;
  summary: string;
  children: ReactNode;
}

/** The frame of a page that needs no session. */
export function AboutLayout({ title, summary, children }: AboutLayoutProps) {
  return (
    <PageLayout
      header={
        <ButtonLink to="/" size="sm" className="ml-auto">
          Go to home
        </ButtonLink>
      }
    >
      <div className="mx-auto max-w-2xl">
        <PageHeader eyebrow={SCREEN_TITLES.about} title={title}>
          {summary}
        </PageHeader>
        {children}
        <AboutLinks className="mt-6" />
      </div>
    </PageLayout>
  );
}
