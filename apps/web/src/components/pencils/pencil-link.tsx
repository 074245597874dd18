import { Link } from "@tanstack/react-router";
import type { ReactNode } from "react";

import type { Pencil } from "@dailies/api/types.gen";

interface PencilLinkProps {
  pencil: Pencil;
  leading: ReactNode;
  title: string;
  lines: string[];
}

/** The part of a card that opens its pencil. */
export function PencilLink({ pencil, leading, title, lines }: PencilLinkProps) {
  return (
    <Link
      to="/pencils/$id"
      params={{ id: pencil.id }}
      className="group flex items-center gap-3 rounded-md"
    >
      {leading}
      <span className="flex min-w-0 flex-col">
        <span className="line-clamp-2 text-[0.9375rem] font-semibold group-hover:underline">
          {title}
        </span>
        {lines.map((line) => (
          <span key={line} className="text-muted line-clamp-2 text-[0.8125rem]">
            {line}
          </span>
        ))}
      </span>
    </Link>
  );
}
