import { useQuery } from "@tanstack/react-query";

import { QueryBoundary } from "@/components/ui/query-boundary";
import { Section } from "@/components/ui/section";
import { useAccount } from "@dailies/client/accounts/queries";
import { ALERT_LABELS } from "@dailies/client/alert-prefs/labels";
import { getAlertPrefsQuery } from "@dailies/client/alert-prefs/queries";
import { useClient } from "@dailies/client/context";

import { AlertToggles } from "./alert-toggles";

export function AlertsSection() {
  const { role } = useAccount();
  const query = useQuery(getAlertPrefsQuery(useClient()));
  if (!role) return null;
  return (
    <Section title={ALERT_LABELS.title}>
      <QueryBoundary query={query}>
        {(prefs) => <AlertToggles prefs={prefs} userRole={role} />}
      </QueryBoundary>
    </Section>
  );
}
