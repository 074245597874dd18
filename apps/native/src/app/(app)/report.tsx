import { Redirect, useLocalSearchParams } from "expo-router";

import { FormScreen } from "@/components/ui/form-screen";
import { SelectField } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import { useDevice } from "@/device/device";
import { useGoBack } from "@/hooks/use-go-back";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import {
  getReportLabel,
  REPORT_LABELS,
  REPORT_REASON_OPTIONS,
  type ReportSubject,
} from "@dailies/client/reports/labels";
import { useReportForm } from "@dailies/client/reports/report-form";
import { REPORT_SUBJECT_TYPES } from "@dailies/rules/reports";

function ReportForm(subject: ReportSubject) {
  const { toasts } = useDevice();
  const goBack = useGoBack();
  const form = useReportForm(subject, (message) => {
    toasts.showSuccess(message);
    goBack();
  });
  return (
    <FormScreen
      title={getReportLabel(subject.subjectType)}
      subtitle={REPORT_LABELS.summary}
      form={form}
      submitLabel={REPORT_LABELS.submit}
    >
      <form.Field name="reason">
        {(field) => (
          <SelectField field={field} label={COMMON_LABELS.reason} options={REPORT_REASON_OPTIONS} />
        )}
      </form.Field>
      <form.Field name="details">
        {(field) => (
          <TextField
            field={field}
            label={REPORT_LABELS.details}
            hint={REPORT_LABELS.detailsHint}
            isOptional
            multiline
          />
        )}
      </form.Field>
    </FormScreen>
  );
}

export default function ReportScreen() {
  const params = useLocalSearchParams<{ subjectType: string; subjectId: string }>();
  const subjectType = REPORT_SUBJECT_TYPES.find((type) => type === params.subjectType);
  if (!subjectType) return <Redirect href="/home" />;
  return <ReportForm subjectType={subjectType} subjectId={params.subjectId} />;
}
