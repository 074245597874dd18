import { IconCalendar, IconMapPin, IconSearch } from "@tabler/icons-react";
import type { SubmitEvent } from "react";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { DatePicker } from "@/components/ui/date-picker";
import { Popover } from "@/components/ui/popover";
import { Select } from "@/components/ui/select";
import { TextField } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { DEPARTMENT_FILTER_OPTIONS, formatDatesFilter } from "@dailies/client/crew/filter-options";
import { type CrewFilterProps, updateFilters } from "@dailies/client/crew/filters";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { useCrewSearchForm } from "@dailies/client/crew/search-form";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { LIMITS } from "@dailies/rules/limits";

import { CrewFilterChips } from "./crew-filter-chips";

interface CrewSearchControlsProps extends CrewFilterProps {
  /** The server's refusal of `filters.postcode`. */
  postcodeError?: string;
}

export function CrewSearchControls({ filters, onChange, postcodeError }: CrewSearchControlsProps) {
  const form = useCrewSearchForm({ filters, onChange });
  const { department = "", dates = [] } = filters;

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    void form.handleSubmit();
  }

  return (
    <search>
      <form
        onSubmit={handleSubmit}
        className="mb-3.5 grid grid-cols-[1fr_auto] items-start gap-2 sm:grid-cols-[1fr_15rem_auto]"
      >
        <form.Field name="query">
          {(field) => (
            <TextField
              field={field}
              label={CREW_LABELS.queryFilter}
              isLabelHidden
              placeholder="Name or role, such as focus puller"
              maxLength={LIMITS.nameLength}
              adornment={<IconSearch />}
              className="max-sm:col-span-2"
            />
          )}
        </form.Field>
        <form.Field name="postcode">
          {(field) => (
            <TextField
              field={field}
              label={CREW_LABELS.postcodeFilter}
              error={field.state.meta.isDefaultValue ? postcodeError : undefined}
              isLabelHidden
              placeholder={CREW_LABELS.postcodeFilter}
              autoCapitalize="characters"
              adornment={<IconMapPin />}
            />
          )}
        </form.Field>
        <Button type="submit" variant="primary" className="min-h-11">
          {COMMON_LABELS.search}
        </Button>
      </form>
      <CrewFilterChips filters={filters} onChange={onChange} department={department}>
        <Popover
          aria-label={COMMON_LABELS.dates}
          trigger={
            <Chip isActive={dates.length > 0}>
              <IconCalendar aria-hidden />
              {formatDatesFilter(dates)}
            </Chip>
          }
        >
          <DatePicker
            dates={dates}
            onChange={(value) => onChange(updateFilters(filters, { dates: value }))}
          />
        </Popover>
        <Select
          variant="chip"
          aria-label={ROLE_LABELS.department}
          options={DEPARTMENT_FILTER_OPTIONS}
          value={department}
          onValueChange={(value) =>
            onChange(updateFilters(filters, { department: value, grade: "" }))
          }
        />
      </CrewFilterChips>
    </search>
  );
}
