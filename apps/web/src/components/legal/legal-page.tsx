import { useSuspenseQuery } from "@tanstack/react-query";

import { useClient } from "@dailies/client/context";
import type { LegalDocument } from "@dailies/client/legal/document";
import { getOperatorQuery } from "@dailies/client/legal/queries";

import { AboutLayout } from "./about-layout";

export function LegalPage({ document }: { document: LegalDocument }) {
  const { data: operator } = useSuspenseQuery(getOperatorQuery(useClient()));
  return (
    <AboutLayout title={document.title} summary={document.summary}>
      {document.listSections(operator).map(({ heading, paragraphs }) => (
        <section key={heading} className="flex flex-col gap-3 border-t py-6">
          <h2 className="font-display text-xl">{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p key={paragraph} className="text-[0.9375rem]/6">
              {paragraph}
            </p>
          ))}
        </section>
      ))}
    </AboutLayout>
  );
}
