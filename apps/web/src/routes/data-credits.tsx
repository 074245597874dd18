import { createFileRoute } from "@tanstack/react-router";

import { PageLayout } from "@/components/shell/page-layout";
import { ButtonLink } from "@/components/ui/button";
import { CardList } from "@/components/ui/card";
import { PageHeader } from "@/components/ui/page-header";
import { DATA_CREDITS, DATA_CREDITS_INTRODUCTION } from "@dailies/rules/data-credits";

export const Route = createFileRoute("/data-credits")({
  pendingComponent: () => <PageLayout />,
  component: DataCreditsPage,
});

function DataCreditsPage() {
  return (
    <PageLayout
      header={
        <ButtonLink to="/" size="sm" className="ml-auto">
          Go to home
        </ButtonLink>
      }
    >
      <div className="mx-auto max-w-2xl">
        <PageHeader eyebrow="About" title="Data credits">
          {DATA_CREDITS_INTRODUCTION}
        </PageHeader>
        <CardList>
          {DATA_CREDITS.map(({ title, statements, links }) => (
            <li key={title} className="p-5">
              <h2 className="font-display mb-2 text-xl">{title}</h2>
              {statements.map((statement) => (
                <p key={statement} className="text-muted mt-1">
                  {statement}
                </p>
              ))}
              {links.map(({ label, url }) => (
                <a key={url} href={url} className="link mt-2 mr-5 inline-block py-1">
                  {label}
                </a>
              ))}
            </li>
          ))}
        </CardList>
      </div>
    </PageLayout>
  );
}
