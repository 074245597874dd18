import { useMutation } from "@tanstack/react-query";

import { CalendarSourceInput } from "@dailies/api/calendar-sources";
import type { ChosenFile } from "@dailies/api/files";
import type { ImportPreview } from "@dailies/api/types.gen";
import { describeUnreadableEvents } from "@dailies/rules/calendar-sources";
import { formatDates } from "@dailies/rules/date-format";
import { groupConsecutiveDates, type IsoDate, listDates } from "@dailies/rules/dates";
import { formatCount } from "@dailies/rules/text";

import { useClient } from "../context";
import { useUpload } from "../files/use-upload";
import type { FormField } from "../forms/field";
import { useApiForm } from "../forms/use-api-form";
import { getErrorMessage } from "../http/api-error";
import { readData } from "../http/read-data";
import { useToday } from "../time/hooks";

export const IMPORT_NAME_HINT = "Importing under the same name again replaces these days.";
export const NO_BUSY_DAYS_TEXT = "This file has no busy days in the next two years.";

export type FilePreview = ImportPreview & { fileName: string };

/** Uploads a file as soon as it is chosen. */
export function useImportPreview() {
  const { http } = useClient();
  const upload = useUpload();
  const { data, variables, error, isPending, mutate } = useMutation({
    meta: { hasInlineError: true, skipsRefresh: true },
    async mutationFn(file: ChosenFile): Promise<FilePreview> {
      const request = http.POST("/calendar/imports", { body: { file }, ...upload.createOptions() });
      return { ...(await readData(request)), fileName: file.name };
    },
  });
  const fileField: FormField<ChosenFile | null> = {
    name: "file",
    state: error
      ? { value: null, meta: { errors: [getErrorMessage(error)] } }
      : { value: variables ?? null, meta: { errors: [] } },
    handleChange: (file) => file && mutate(file),
  };
  return { fileField, preview: data, uploadPercent: isPending ? upload.percent : null };
}

export function useImportForm(preview: FilePreview, onSuccess: () => unknown) {
  const { http } = useClient();
  const today = useToday();
  const form = useApiForm({
    defaultValues: { name: preview.fileName.replace(/\.ics$/i, ""), dates: preview.dates },
    schema: CalendarSourceInput,
    toInput: (values) => ({ ...values, kind: "file" }),
    send: (body) => http.POST("/calendar/sources", { body }),
    onSuccess,
  });
  const selectedDates = new Set(form.values.dates);

  function buildCheckbox(label: string, dates: IsoDate[]) {
    return {
      label,
      value: dates.every((date) => selectedDates.has(date)),
      onChange(isChecked: boolean) {
        const otherDates = form.values.dates.filter((date) => !dates.includes(date));
        form.setFieldValue("dates", isChecked ? [...otherDates, ...dates] : otherDates);
      },
    };
  }

  function buildGroup({ title, dates }: { title: string; dates: IsoDate[] }) {
    const ranges = groupConsecutiveDates(dates).map(({ from, to }) => listDates(from, to));
    const checkboxes = ranges.map((range) => buildCheckbox(formatDates(range, today), range));
    const selectAll = buildCheckbox(`All ${formatCount(dates.length, "day")}`, dates);
    return { title, checkboxes: ranges.length > 1 ? [selectAll, ...checkboxes] : checkboxes };
  }

  const groups = [
    { title: "Busy", dates: preview.dates },
    { title: "Marked “free” in your calendar", dates: preview.freeDates },
  ];
  return {
    form,
    groups: groups.filter(({ dates }) => dates.length > 0).map(buildGroup),
    warning: describeUnreadableEvents(preview.unreadableEventCount),
    submitLabel: `Import ${formatCount(selectedDates.size, "day")}`,
  };
}
