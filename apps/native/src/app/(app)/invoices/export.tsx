import { DateField } from "@/components/ui/date-field";
import { Screen } from "@/components/ui/screen";
import { SelectField } from "@/components/ui/select";
import { SubmitButton } from "@/components/ui/submit-button";
import { useDevice } from "@/device/device";
import { EXPORT_TEXT, useExportForm } from "@dailies/client/invoices/export-form";
import { INVOICE_LABELS } from "@dailies/client/invoices/labels";

export default function InvoiceExportScreen() {
  const { shareSheet } = useDevice();
  const { form, periodField, isCustomPeriod, minDate } = useExportForm(shareSheet.shareFile);
  return (
    <Screen
      title={EXPORT_TEXT.title}
      subtitle={EXPORT_TEXT.description}
      isRefreshable={false}
      footer={<SubmitButton form={form} label={INVOICE_LABELS.exportCsv} />}
    >
      <form.Field name="period">
        {(field) => <SelectField field={field} {...periodField} />}
      </form.Field>
      {isCustomPeriod && (
        <>
          <form.Field name="from">
            {(field) => (
              <DateField field={field} label={INVOICE_LABELS.firstDate} minDate={minDate} />
            )}
          </form.Field>
          <form.Field name="to">
            {(field) => (
              <DateField field={field} label={INVOICE_LABELS.lastDate} minDate={minDate} />
            )}
          </form.Field>
        </>
      )}
    </Screen>
  );
}
