import { Avatar } from "@/components/ui/avatar";
import { StatusTag } from "@/components/ui/status-tag";
import type { Person } from "@dailies/api/types.gen";

const USER_ROLE_LABELS = { crew: "Crew", production: "Production" };

export function PersonSummary({ person }: { person: Person }) {
  const { id, name, role, companyName, email } = person;
  const facts = [role && USER_ROLE_LABELS[role], companyName, email].filter(
    (fact) => fact && fact !== name,
  );
  return (
    <div className="flex min-w-0 grow basis-64 items-center gap-3">
      <Avatar id={id} name={name} />
      <div className="min-w-0">
        <p className="flex flex-wrap items-center gap-x-2 font-semibold">
          <span className="min-w-0">{name}</span>
          {person.suspendedAt && <StatusTag tone="danger">Suspended</StatusTag>}
        </p>
        <p className="text-muted text-[0.8125rem]">{facts.join(" · ")}</p>
        {person.suspensionReason && <p className="text-[0.8125rem]">“{person.suspensionReason}”</p>}
      </div>
    </div>
  );
}
