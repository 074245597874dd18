import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import { useState } from "react";
import { Keyboard, View } from "react-native";

import { AlertText } from "@/components/ui/alert-text";
import { Button } from "@/components/ui/button";
import { DatePicker } from "@/components/ui/date-picker";
import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Select } from "@/components/ui/select";
import { Sheet } from "@/components/ui/sheet";
import { Input } from "@/components/ui/text-field";
import { COMMON_LABELS } from "@dailies/client/common-labels";
import { DEPARTMENT_FILTER_OPTIONS, formatDatesFilter } from "@dailies/client/crew/filter-options";
import { type CrewFilterProps, updateFilters } from "@dailies/client/crew/filters";
import { CREW_LABELS } from "@dailies/client/crew/labels";
import { useCrewSearchForm } from "@dailies/client/crew/search-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { LIMITS } from "@dailies/rules/limits";

import { CrewFilterBar } from "./crew-filter-bar";

function DatesFilter({ filters, onChange }: CrewFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { dates = [] } = filters;
  return (
    <>
      <DisclosureButton
        label={COMMON_LABELS.dates}
        valueText={formatDatesFilter(dates)}
        placeholder={COMMON_LABELS.dates}
        icon={IconCalendar}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={COMMON_LABELS.dates}
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label={COMMON_LABELS.done} onPress={closeSheet} />}
      >
        <DatePicker
          value={dates}
          onChange={(value) => onChange(updateFilters(filters, { dates: value }))}
        />
      </Sheet>
    </>
  );
}

interface CrewSearchControlsProps extends CrewFilterProps {
  /** The server's refusal of `filters.postcode`. */
  postcodeError?: string;
}

export function CrewSearchControls({ filters, onChange, postcodeError }: CrewSearchControlsProps) {
  const form = useCrewSearchForm({ filters, onChange });
  const { department = "" } = filters;

  function submitSearch(): void {
    Keyboard.dismiss();
    void form.handleSubmit();
  }

  function renderInput(field: FormField<string>, label: string, serverError?: string) {
    const error = getFieldError(field) ?? serverError;
    return (
      <>
        <Input
          label={label}
          placeholder={label}
          error={error}
          autoCorrect={false}
          returnKeyType="search"
          maxLength={LIMITS.nameLength}
          value={field.state.value}
          onChangeText={field.handleChange}
          onSubmitEditing={submitSearch}
        />
        <AlertText message={error} />
      </>
    );
  }

  return (
    <>
      <View className="gap-2">
        <form.Field name="query">
          {(field) => renderInput(field, CREW_LABELS.queryFilter)}
        </form.Field>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-1.5">
            <form.Field name="postcode">
              {(field) =>
                renderInput(
                  field,
                  CREW_LABELS.postcodeFilter,
                  field.state.meta.isDefaultValue ? postcodeError : undefined,
                )
              }
            </form.Field>
          </View>
          <Button label={COMMON_LABELS.search} className="min-h-12" onPress={submitSearch} />
        </View>
      </View>
      <CrewFilterBar filters={filters} onChange={onChange} department={department}>
        <DatesFilter filters={filters} onChange={onChange} />
        <Select
          label={ROLE_LABELS.department}
          options={DEPARTMENT_FILTER_OPTIONS}
          value={department}
          onChange={(value) => onChange(updateFilters(filters, { department: value, grade: "" }))}
        />
      </CrewFilterBar>
    </>
  );
}
