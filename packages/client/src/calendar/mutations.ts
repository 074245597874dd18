import { useMutation } from "@tanstack/react-query";

import type { CalendarDay } from "@dailies/api/types.gen";

import { useClient } from "../context";

/** Frees an unavailable day. Marks any other day unavailable and declines its `pencilIds`. */
export function useToggleUnavailable() {
  const { http } = useClient();
  return useMutation({
    mutationFn({ date, state, pencilIds }: CalendarDay) {
      const params = { path: { date } };
      if (state === "unavailable") return http.DELETE("/unavailable/{date}", { params });
      return http.PUT("/unavailable/{date}", { params, body: { declinePencilIds: pencilIds } });
    },
  });
}
