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
import { DEPARTMENT_FILTER_OPTIONS, formatDatesFilter } from "@dailies/client/crew/filter-options";
import { type CrewFilterProps, updateFilters } from "@dailies/client/crew/filters";
import { useCrewSearchForm } from "@dailies/client/crew/search-form";
import { type FormField, getFieldError } from "@dailies/client/forms/field";
import { LIMITS } from "@dailies/rules/limits";

import { CrewFilterBar } from "./crew-filter-bar";

function DatesFilter({ filters, onChange }: CrewFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { dates = [] } = filters;
  return (
    <>
      <DisclosureButton
        label="Dates"
        valueText={formatDatesFilter(dates)}
        placeholder="Dates"
        icon={IconCalendar}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title="Dates"
        isOpen={isOpen}
        onClose={closeSheet}
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <DatePicker
          value={dates}
          onChange={(value) => onChange(updateFilters(filters, { dates: value }))}
        />
      </Sheet>
    </>
  );
}

export function CrewSearchControls({ filters, onChange }: CrewFilterProps) {
  const form = useCrewSearchForm({ filters, onChange });
  const { department = "" } = filters;

  function submitSearch(): void {
    Keyboard.dismiss();
    void form.handleSubmit();
  }

  function renderInput(field: FormField<string>, label: string) {
    const error = getFieldError(field);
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
        <form.Field name="query">{(field) => renderInput(field, "Name or role")}</form.Field>
        <View className="flex-row items-start gap-2">
          <View className="flex-1 gap-1.5">
            <form.Field name="postcode">
              {(field) => renderInput(field, "Near postcode")}
            </form.Field>
          </View>
          <Button label="Search" className="min-h-12" onPress={submitSearch} />
        </View>
      </View>
      <CrewFilterBar filters={filters} onChange={onChange} department={department}>
        <DatesFilter filters={filters} onChange={onChange} />
        <Select
          label="Department"
          options={DEPARTMENT_FILTER_OPTIONS}
          value={department}
          onChange={(value) => onChange(updateFilters(filters, { department: value, grade: "" }))}
        />
      </CrewFilterBar>
    </>
  );
}
