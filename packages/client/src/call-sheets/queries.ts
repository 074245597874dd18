import { queryOptions, useQuery } from "@tanstack/react-query";

import type { CrewCallSheet } from "@dailies/api/types.gen";

import { useIsCrew } from "../accounts/queries";
import type { Client } from "../client";
import { useClient } from "../context";
import { readBytes } from "../http/read-file";
import { useToday } from "../time/hooks";

const HOME_SHEET_COUNT = 3;

export function getCallSheetDaysQuery({ api }: Client, shootId: string) {
  return api.queryOptions("get", "/shoots/{id}/call-sheets", { params: { path: { id: shootId } } });
}

export function getCallSheetQuery({ api }: Client, { id, date }: { id: string; date: string }) {
  return api.queryOptions("get", "/shoots/{id}/call-sheets/{date}", {
    params: { path: { id, date } },
  });
}

export function getCrewCallSheetsQuery({ api }: Client) {
  return api.queryOptions("get", "/call-sheets");
}

export function getCrewCallSheetQuery({ api }: Client, id: string) {
  return api.queryOptions("get", "/call-sheets/{id}", { params: { path: { id } } });
}

export function getCallSheetPdfQuery({ http }: Client, id: string) {
  return queryOptions({
    queryKey: ["get", "/call-sheets/{id}/pdf", id],
    queryFn: ({ signal }) =>
      readBytes(
        http.GET("/call-sheets/{id}/pdf", {
          params: { path: { id } },
          parseAs: "arrayBuffer",
          signal,
        }),
      ),
    gcTime: 0,
  });
}

/** Queries a crew member's upcoming call sheets, each in full. It is disabled for a production. */
function useCrewCallSheetsQuery() {
  return useQuery({ ...getCrewCallSheetsQuery(useClient()), enabled: useIsCrew() });
}

/** Lists the upcoming sheets of `bookingId` or, without it, the next one and the next unconfirmed. */
export function useUpcomingCallSheets(bookingId?: string): CrewCallSheet[] {
  const today = useToday();
  const sheets = useCrewCallSheetsQuery().data?.items ?? [];
  if (bookingId) return sheets.filter((sheet) => sheet.bookingId === bookingId);
  return sheets
    .filter((sheet) => sheet.date >= today)
    .filter((sheet, index) => index === 0 || sheet.status !== "confirmed")
    .slice(0, HOME_SHEET_COUNT);
}

/** Reads an upcoming sheet from the list, so that it is available offline without having been opened. */
export function useOfflineCallSheetQuery(id: string) {
  const listQuery = useCrewCallSheetsQuery();
  const listedSheet = listQuery.data?.items.find((sheet) => sheet.id === id);
  const query = useQuery({ ...getCrewCallSheetQuery(useClient(), id), enabled: !listedSheet });
  return listedSheet ? { data: listedSheet, error: null, refetch: listQuery.refetch } : query;
}
