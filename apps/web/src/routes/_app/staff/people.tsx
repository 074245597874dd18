import { IconSearch, IconUserSearch } from "@tabler/icons-react";
import { createFileRoute } from "@tanstack/react-router";
import { useState } from "react";

import { PersonRow } from "@/components/suspensions/person-row";
import { CardList } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { Input } from "@/components/ui/input";
import { PageHeader } from "@/components/ui/page-header";
import { PagedList } from "@/components/ui/paged-list";
import { useClient } from "@dailies/client/context";
import { usePagedList } from "@dailies/client/paging";
import { getPeopleQuery } from "@dailies/client/suspensions/queries";
import { useDebouncedValue } from "@dailies/client/use-debounced-value";
import { LIMITS } from "@dailies/rules/limits";

export const Route = createFileRoute("/_app/staff/people")({
  loader: ({ context: { client } }) => {
    void client.queryClient.prefetchInfiniteQuery(getPeopleQuery(client, ""));
  },
  component: PeoplePage,
});

function PeoplePage() {
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim());
  const list = usePagedList(getPeopleQuery(useClient(), query));
  return (
    <>
      <PageHeader title="People">Find someone to suspend or reinstate.</PageHeader>
      <Input
        type="search"
        aria-label="Search people"
        placeholder="Name, company or e-mail address"
        adornment={<IconSearch />}
        maxLength={LIMITS.nameLength}
        value={text}
        onValueChange={(value) => setText(value)}
      />
      <h2 className="eyebrow text-muted mt-6 mb-2.5">{query ? "Results" : "Suspended"}</h2>
      <PagedList
        list={list}
        empty={
          <EmptyState
            icon={IconUserSearch}
            title={query ? "Nobody matches" : "Nobody is suspended"}
            description="Search by the start of a name, a company or an e-mail address."
          />
        }
      >
        {(people) => (
          <CardList aria-label="People">
            {people.map((person) => (
              <PersonRow key={person.id} person={person} />
            ))}
          </CardList>
        )}
      </PagedList>
    </>
  );
}
