import { createFileRoute } from "@tanstack/react-router";
import { useState } from "react";

import { DayDetails } from "@/components/calendar/day-details";
import { MonthGrid } from "@/components/calendar/month-grid";
import { MonthStepper } from "@/components/calendar/month-stepper";
import { Agenda } from "@/components/diary/agenda";
import { Clashes } from "@/components/diary/clashes";
import { ConfirmationCard } from "@/components/diary/confirmation-card";
import { DiaryLinks } from "@/components/diary/diary-links";
import { DayLegend } from "@/components/ui/day-cell";
import { ErrorState } from "@/components/ui/error-state";
import { PageHeader } from "@/components/ui/page-header";
import { CardSkeleton } from "@/components/ui/skeleton";
import { type MonthView, useMonthView } from "@dailies/client/calendar/month-view";
import { getRollingCalendarQuery } from "@dailies/client/calendar/queries";
import { getDiaryQuery, getDiaryTotalsQuery } from "@dailies/client/diary/queries";
import { SCREEN_TITLES } from "@dailies/client/screen-titles";
import { parseDateSearch } from "@dailies/client/url-params";
import { formatMonth } from "@dailies/rules/date-format";
import { toLondonDate } from "@dailies/rules/london-time";

export const Route = createFileRoute("/_app/calendar")({
  staticData: { role: "crew" },
  validateSearch: parseDateSearch,
  loader: ({ context: { client } }) => {
    const today = toLondonDate(client.clock.now());
    void client.queryClient.prefetchQuery(getRollingCalendarQuery(client));
    void client.queryClient.prefetchQuery(getDiaryQuery(client));
    void client.queryClient.prefetchQuery(getDiaryTotalsQuery(client, today));
  },
  component: CalendarPage,
});

function MonthSections({ view }: { view: MonthView }) {
  const { query, selectedDay } = view;
  return (
    <>
      <div className="mb-7 lg:col-start-1">
        <MonthGrid view={view} />
        <DayLegend className="mt-4" />
      </div>
      <div className="mb-7 flex flex-col gap-7 lg:row-span-2">
        {query.isPending && <CardSkeleton className="h-33" />}
        {query.data && selectedDay && <DayDetails calendar={query.data} day={selectedDay} />}
        <Clashes view={view} />
        <ConfirmationCard />
        <DiaryLinks date={view.futureDate} />
      </div>
      <Agenda view={view} />
    </>
  );
}

function CalendarPage() {
  const navigate = Route.useNavigate();
  // Navigation is asynchronous, and the grid must change month in the same render as its focus.
  const [selectedDate, setSelectedDate] = useState(Route.useSearch().date);
  const view = useMonthView(selectedDate, (date) => {
    setSelectedDate(date);
    void navigate({ search: { date }, replace: true, resetScroll: false });
  });
  const { query } = view;

  return (
    <div className="grid grid-cols-1 items-start gap-x-7 lg:grid-cols-[minmax(0,1fr)_24rem] lg:grid-rows-[auto_auto_1fr]">
      <PageHeader
        title={SCREEN_TITLES.calendar}
        eyebrow={SCREEN_TITLES.calendar}
        heading={formatMonth(view.month)}
        actions={<MonthStepper view={view} />}
      />
      {query.isLoadingError ? (
        <div className="lg:col-start-1">
          <ErrorState error={query.error} onRetry={query.refetch} />
        </div>
      ) : (
        <MonthSections view={view} />
      )}
    </div>
  );
}
