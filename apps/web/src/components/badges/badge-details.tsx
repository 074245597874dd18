import { Avatar } from "@/components/ui/avatar";
import { DetailList } from "@/components/ui/detail-list";
import type { PendingBadge } from "@dailies/api/types.gen";
import { BADGE_NAMES } from "@dailies/rules/badges";
import { formatFullDate } from "@dailies/rules/date-format";
import { getGradeName } from "@dailies/rules/roles";

/** What the verifier compares with the document. */
export function BadgeDetails({ badge }: { badge: PendingBadge }) {
  const { crew, type, tradingName, expiresOn, documentUrl } = badge;
  const details = [
    { label: "Expires", value: expiresOn ? formatFullDate(expiresOn) : "No expiry date" },
  ];
  if (tradingName) details.push({ label: "Trades as", value: tradingName });
  return (
    <>
      <div className="flex items-center justify-between gap-3">
        <p className="eyebrow text-primary">{BADGE_NAMES[type]}</p>
        <a href={documentUrl} target="_blank" rel="noreferrer" className="link text-[0.8125rem]">
          Open full size
        </a>
      </div>
      <div className="flex items-center gap-3">
        <Avatar id={crew.userId} name={crew.displayName} photoUrl={crew.photoUrl} />
        <div className="min-w-0">
          <h2 className="text-base font-semibold">{crew.displayName}</h2>
          <p className="text-muted text-[0.8125rem]">{getGradeName(crew.grade)}</p>
        </div>
      </div>
      <DetailList details={details} />
      {type === "dbs" && (
        <p className="text-muted text-[0.8125rem]">The certificate is deleted once you decide.</p>
      )}
    </>
  );
}
