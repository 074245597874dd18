import { Link } from "@tanstack/react-router";
import type { ReactNode } from "react";

import { StatusTag } from "@/components/ui/status-tag";
import type { Job } from "@dailies/api/types.gen";
import { describeJob } from "@dailies/client/jobs/labels";
import { useToday } from "@dailies/client/time/hooks";
import { formatRate } from "@dailies/rules/money";
import type { Tone } from "@dailies/theme/classes";

interface JobRowProps {
  job: Job;
  tag: { label: string; tone: Tone } | null;
  /** Rendered between the title and the rate, or below them on a small screen. */
  children?: ReactNode;
}

export function JobRow({ job, tag, children }: JobRowProps) {
  const today = useToday();
  return (
    <li>
      <Link
        to="/jobs/$id"
        params={{ id: job.id }}
        className="hover:bg-raised/50 flex flex-wrap items-center gap-x-6 gap-y-1 px-4.5 py-3.5 transition-colors"
      >
        <div className="min-w-0 flex-1">
          <div className="flex flex-wrap items-center gap-x-2.5 gap-y-1">
            <span className="min-w-0 text-[0.9375rem] font-semibold">{job.title}</span>
            {tag && (
              <StatusTag tone={tag.tone} className="py-0.5">
                {tag.label}
              </StatusTag>
            )}
          </div>
          <p className="text-muted mt-0.5 text-[0.8125rem]">{describeJob(job, today)}</p>
        </div>
        {children && <p className="text-[0.8125rem] max-sm:order-last max-sm:w-full">{children}</p>}
        <span className="min-w-12 text-right font-semibold tabular-nums">
          {formatRate(job.dayRatePence)}
        </span>
      </Link>
    </li>
  );
}
