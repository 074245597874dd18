import { useMutation } from "@tanstack/react-query";

import type { Confirmation } from "../confirmation";

export interface CalendarAction {
  label: string;
  confirmation?: Confirmation;
  send: () => Promise<unknown>;
}

export function useCalendarAction({ send }: CalendarAction) {
  return useMutation({ mutationFn: send });
}
