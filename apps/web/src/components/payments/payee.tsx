import { Avatar } from "@/components/ui/avatar";
import type { Pencil } from "@dailies/api/types.gen";
import { formatPayeeCaption } from "@dailies/client/payments/confirmation";
import { useCounterpart } from "@dailies/client/pencils/parties";

export function Payee({ pencil }: { pencil: Pencil }) {
  const payee = useCounterpart(pencil);
  return (
    <div className="flex items-center gap-3">
      <Avatar {...payee} />
      <div className="min-w-0">
        <p className="text-[0.9375rem] font-semibold">{payee.name}</p>
        <p className="text-muted text-[0.8125rem]">{formatPayeeCaption(pencil)}</p>
      </div>
    </div>
  );
}
