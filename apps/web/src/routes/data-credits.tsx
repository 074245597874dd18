import { createFileRoute } from "@tanstack/react-router";

import { AboutLayout } from "@/components/legal/about-layout";
import { PageLayout } from "@/components/shell/page-layout";
import { CardList } from "@/components/ui/card";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { DATA_CREDITS, DATA_CREDITS_INTRODUCTION } from "@dailies/rules/data-credits";

export const Route = createFileRoute("/data-credits")({
  pendingComponent: () => <PageLayout />,
  component: DataCreditsPage,
});

function DataCreditsPage() {
  return (
    <AboutLayout title={SCREEN_TITLES.dataCredits} summary={DATA_CREDITS_INTRODUCTION}>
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
    </AboutLayout>
  );
}
