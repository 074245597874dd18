import { IconChevronRight } from "@tabler/icons-react";
import { createLink } from "@tanstack/react-router";
import type { ComponentProps } from "react";

import { StatusTag } from "@/components/ui/status-tag";
import type { Tone } from "@dailies/theme/classes";

interface RowAnchorProps extends ComponentProps<"a"> {
  heading: string;
  description: string;
  tag: { label: string; tone: Tone } | null;
}

function RowAnchor({ heading, description, tag, ...anchorProps }: RowAnchorProps) {
  return (
    <li>
      <a {...anchorProps} className="hover:bg-raised flex items-center gap-3 px-4 py-3.5">
        <div className="flex min-w-0 flex-1 flex-wrap items-center gap-x-3 gap-y-1.5">
          <div className="min-w-0 grow basis-52">
            <p className="text-[0.9375rem] font-semibold">{heading}</p>
            <p className="text-muted text-[0.8125rem]">{description}</p>
          </div>
          {tag && <StatusTag tone={tag.tone}>{tag.label}</StatusTag>}
        </div>
        <IconChevronRight aria-hidden className="text-muted size-4 shrink-0" />
      </a>
    </li>
  );
}

export const CallSheetRow = createLink(RowAnchor);
