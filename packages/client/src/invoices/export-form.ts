import { InvoiceExportInput } from "@dailies/api/invoices";
import { getMonthStart } from "@dailies/rules/dates";
import {
  formatPeriod,
  formatTaxYear,
  getExportFileName,
  getTaxYear,
  getTaxYearRange,
} from "@dailies/rules/invoices";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { type DownloadedFile, readBytes } from "../http/read-file";
import { useToday } from "../time/hooks";

/** The current tax year and the six for which HMRC can ask for records. */
const TAX_YEAR_COUNT = 7;
const CUSTOM_PERIOD = "custom";

export const EXPORT_TEXT = {
  title: "Export invoices",
  description: "A CSV file for your accounts, with a row for each invoice and credit note.",
};

/** `period` is the start year of a tax year, or `CUSTOM_PERIOD` to use `from` and `to`. */
export function useExportForm(saveFile: (file: DownloadedFile) => unknown) {
  const { http } = useClient();
  const today = useToday();
  const currentYear = getTaxYear(today);
  const form = useApiForm({
    defaultValues: { period: String(currentYear), from: getMonthStart(today), to: today },
    schema: InvoiceExportInput,
    toInput: ({ period, ...range }) =>
      period === CUSTOM_PERIOD ? range : getTaxYearRange(Number(period)),
    send: async (query) => ({
      fileName: getExportFileName(query),
      mimeType: "text/csv",
      bytes: await readBytes(
        http.GET("/invoices/export", { params: { query }, parseAs: "arrayBuffer" }),
      ),
    }),
    onSuccess: saveFile,
  });

  const taxYearOptions = Array.from({ length: TAX_YEAR_COUNT }, (_, index) => ({
    value: String(currentYear - index),
    label: `Tax year ${formatTaxYear(currentYear - index)}`,
  }));
  const isCustomPeriod = form.values.period === CUSTOM_PERIOD;
  return {
    form,
    isCustomPeriod,
    minDate: getTaxYearRange(currentYear - TAX_YEAR_COUNT + 1).from,
    periodField: {
      label: "Period",
      hint: isCustomPeriod ? undefined : formatPeriod(getTaxYearRange(Number(form.values.period))),
      options: [...taxYearOptions, { value: CUSTOM_PERIOD, label: "Choose dates" }],
    },
  };
}
