import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";

import { FormScreen } from "@/components/ui/form-screen";
import { QueryScreen } from "@/components/ui/query-boundary";
import { FormSkeleton } from "@/components/ui/skeleton";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import type { Credit } from "@dailies/api/types.gen";
import { useClient } from "@dailies/client/context";
import { useCreditForm } from "@dailies/client/cvs/forms";
import { CV_LABELS, getCreditFormTitle } from "@dailies/client/cvs/labels";
import { getCvQuery } from "@dailies/client/cvs/queries";

function CreditForm({ credit }: { credit?: Credit }) {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const form = useCreditForm(credit, (message) => {
    goBack();
    toasts.showSuccess(message);
  });
  return (
    <FormScreen title={getCreditFormTitle(credit)} form={form} submitLabel={CV_LABELS.saveCredit}>
      <form.Field name="title">
        {(field) => (
          <TextField
            field={field}
            label={CV_LABELS.creditTitle}
            hint={CV_LABELS.creditTitleHint}
            autoCapitalize="words"
          />
        )}
      </form.Field>
      <form.Field name="role">
        {(field) => <TextField field={field} label={CV_LABELS.creditRole} />}
      </form.Field>
      <form.Field name="year">
        {(field) => <TextField field={field} label={CV_LABELS.creditYear} inputMode="numeric" />}
      </form.Field>
      <form.Field name="company">
        {(field) => (
          <TextField
            field={field}
            label={CV_LABELS.creditCompany}
            isOptional
            autoCapitalize="words"
          />
        )}
      </form.Field>
    </FormScreen>
  );
}

export default function CreditScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useQuery(getCvQuery(useClient()));
  return (
    <QueryScreen title="Credit" query={query} skeleton={<FormSkeleton />}>
      {({ credits }) => <CreditForm credit={credits.find((credit) => credit.id === id)} />}
    </QueryScreen>
  );
}
