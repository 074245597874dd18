import { IconMail, IconPhone } from "@tabler/icons-react";

import { CardList } from "@/components/ui/card";
import type { Contact } from "@dailies/api/types.gen";
import { listContactLinks } from "@dailies/client/bookings/contact";

const ICONS = { phone: <IconPhone aria-hidden />, email: <IconMail aria-hidden /> };

export function ContactDetails({ contact }: { contact: Contact }) {
  return (
    <CardList>
      {listContactLinks(contact).map(({ kind, label, value, url }) => (
        <li key={kind}>
          <a
            href={url}
            className="hover:bg-raised [&_svg]:text-muted flex items-center gap-3 px-4.5 py-3.5 [&_svg]:size-4.5 [&_svg]:shrink-0"
          >
            {ICONS[kind]}
            <span className="min-w-0 flex-1 font-semibold wrap-anywhere">{value}</span>
            <span className="text-primary shrink-0 font-semibold">{label}</span>
          </a>
        </li>
      ))}
    </CardList>
  );
}
