import { OutsidePencilInput } from "@dailies/api/outside-pencils";
import type { OutsidePencil } from "@dailies/api/types.gen";
import type { IsoDate } from "@dailies/rules/dates";

import { useClient } from "../context";
import { useApiForm } from "../forms/use-api-form";
import { readData } from "../http/read-data";

export const OUTSIDE_PENCIL_LABELS = {
  title: "Outside pencil",
  description:
    "A pencil from outside Dailies. You still show as free, and we warn you before you accept a hold on these days.",
  noteHint: "The production or job that pencilled you. Only you see this.",
  submit: "Save outside pencil",
  saved: "Outside pencil saved",
};

export function useOutsidePencilForm(
  defaultDate: IsoDate | undefined,
  onSuccess: (outsidePencil: OutsidePencil) => unknown,
) {
  const { http } = useClient();
  return useApiForm({
    defaultValues: { note: "", dates: defaultDate ? [defaultDate] : [] },
    schema: OutsidePencilInput,
    send: (body) => readData(http.POST("/outside-pencils", { body })),
    onSuccess,
  });
}
