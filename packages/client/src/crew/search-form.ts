import { useForm } from "@tanstack/react-form";
import { useEffect } from "react";

import { PostcodeField } from "@dailies/api/fields";
import { parsePostcode } from "@dailies/rules/fields";

import { type CrewFilterProps, updateFilters } from "./filters";

function validatePostcode(text: string) {
  if (text.trim() === "") return undefined;
  const message = PostcodeField.safeParse(text).error?.issues[0]?.message;
  return message && { fields: { postcode: message } };
}

/** The typed filters of Search, which apply on submit. */
export function useCrewSearchForm({ filters, onChange }: CrewFilterProps) {
  const { query = "", postcode = "" } = filters;
  const form = useForm({
    defaultValues: { query, postcode },
    validators: { onSubmit: ({ value }) => validatePostcode(value.postcode) },
    onSubmit: ({ value }) =>
      onChange(
        updateFilters(filters, {
          query: value.query.trim(),
          postcode: parsePostcode(value.postcode) ?? "",
        }),
      ),
  });

  // "Clear filters" and the browser's history change the filters from outside the form.
  const { reset } = form;
  useEffect(() => reset({ query, postcode }), [reset, query, postcode]);

  return form;
}
