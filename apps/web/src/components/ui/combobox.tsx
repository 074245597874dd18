import { Combobox as BaseCombobox } from "@base-ui/react/combobox";
import { IconChevronDown } from "@tabler/icons-react";
import { useState } from "react";

import { cn } from "@/lib/cn";
import { getFieldError } from "@dailies/client/forms/field";

import {
  INPUT_CLASSES,
  OPTION_CLASSES,
  OPTION_LIST_CLASSES,
  POPUP_CLASSES,
} from "./control-classes";
import { type BoundFieldProps, Field } from "./field";
import type { Option } from "./option";

interface SearchableOption extends Option {
  /** Other words that find the option. */
  keywords?: readonly string[];
}

interface ComboboxFieldProps extends BoundFieldProps<string> {
  options: readonly SearchableOption[];
  placeholder?: string;
}

function matchesQuery({ label, description = "", keywords = [] }: SearchableOption, query: string) {
  const substring = query.trim().toLowerCase();
  return [label, description, ...keywords].some((text) => text.toLowerCase().includes(substring));
}

/** Puts the option labelled `query` first, so that "grip" and Enter does not choose Key Grip. */
function promoteExactMatch(options: readonly SearchableOption[], query: string) {
  const exactMatch = options.find(
    ({ label }) => label.toLowerCase() === query.trim().toLowerCase(),
  );
  return exactMatch ? [exactMatch, ...options.filter((option) => option !== exactMatch)] : options;
}

/** A select for long lists, filtered by typing. With nothing chosen, the value is "". */
export function ComboboxField({ field, options, placeholder, ...labelProps }: ComboboxFieldProps) {
  const [query, setQuery] = useState("");
  return (
    <Field {...labelProps} error={getFieldError(field)}>
      <BaseCombobox.Root
        autoHighlight
        items={promoteExactMatch(options, query)}
        onInputValueChange={(text, { reason }) => setQuery(reason === "input-change" ? text : "")}
        filter={matchesQuery}
        value={options.find((option) => option.value === field.state.value) ?? null}
        onValueChange={(option) => field.handleChange(option?.value ?? "")}
      >
        <div className="relative flex items-center">
          <BaseCombobox.Input placeholder={placeholder} className={cn(INPUT_CLASSES, "pr-9")} />
          <IconChevronDown
            aria-hidden
            className="text-muted pointer-events-none absolute right-3 size-4"
          />
        </div>
        <BaseCombobox.Portal>
          <BaseCombobox.Positioner align="start" sideOffset={6}>
            <BaseCombobox.Popup className={cn(POPUP_CLASSES, "w-(--anchor-width)")}>
              <BaseCombobox.Empty className="text-muted p-4 empty:p-0">
                Nothing matches.
              </BaseCombobox.Empty>
              <BaseCombobox.List className={cn(OPTION_LIST_CLASSES, "min-w-0 empty:p-0")}>
                {(option: SearchableOption) => (
                  <BaseCombobox.Item key={option.value} value={option} className={OPTION_CLASSES}>
                    <span className="flex-1">{option.label}</span>
                    <span className="text-muted text-xs">{option.description}</span>
                  </BaseCombobox.Item>
                )}
              </BaseCombobox.List>
            </BaseCombobox.Popup>
          </BaseCombobox.Positioner>
        </BaseCombobox.Portal>
      </BaseCombobox.Root>
    </Field>
  );
}
