import type { Account } from "@dailies/api/types.gen";
import type { UserRole } from "@dailies/rules/accounts";

export const ROLE_CHOICE_TITLE = "How will you use Dailies?";
export const ROLE_CHOICE_NOTE = "You choose once. To do both, use a second e-mail address.";

export const ROLE_OPTIONS: readonly { value: UserRole; label: string; description: string }[] = [
  {
    value: "crew",
    label: "I’m crew",
    description: "Find work nearby, keep one diary and get your full rate. Free, always.",
  },
  {
    value: "production",
    label: "I’m hiring crew",
    description: "Post a job, see who’s free, pencil them and pay by card.",
  },
];

export function getAccountName(account: Account): string {
  return account.name ?? account.company?.name ?? account.email;
}
