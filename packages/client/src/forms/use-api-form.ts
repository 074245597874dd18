import {
  type AnyFormApi,
  evaluate as isDeepEqual,
  revalidateLogic,
  useForm,
  useSelector,
} from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { ZodType } from "zod";

import { assignIssues, listErrorIssues } from "./errors";
import { findErrorMessage } from "./field";
import { useDefaultUpdates } from "./use-default-updates";

interface ApiFormOptions<Values, Input, Result> {
  /** Values as the user types them. Each has the name of the input field that it becomes. */
  defaultValues: Values;
  /** The route's input schema from `@dailies/api`. */
  schema: ZodType<Input>;
  /** Converts the values to the schema's input, such as pounds text to pence. */
  toInput?: (values: Values) => unknown;
  send: (input: Input) => Promise<Result>;
  /** Runs after active queries have been refetched. */
  onSuccess?: (result: Result) => unknown;
}

function isFieldRendered(form: AnyFormApi, name: string): boolean {
  return Boolean(form.fieldInfo[name]?.instance);
}

function showSubmitIssues(form: AnyFormApi, issues: ReturnType<typeof listErrorIssues>): void {
  form.setErrorMap({ onSubmit: assignIssues(issues, (name) => isFieldRendered(form, name)) });
}

/** A TanStack form that validates on submit, then on every change, and shows the server's refusals. */
export function useApiForm<Values, Input, Result>({
  defaultValues,
  schema,
  toInput = (values) => values,
  send,
  onSuccess,
}: ApiFormOptions<Values, Input, Result>) {
  const mutation = useMutation({ mutationFn: send, meta: { hasInlineError: true } });
  const [savedValues, setSavedValues] = useState<Values>();

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value, formApi }) {
        const { error } = schema.safeParse(toInput(value));
        return error && assignIssues(error.issues, (name) => isFieldRendered(formApi, name));
      },
    },
    async onSubmit({ value, formApi }) {
      try {
        const result = await mutation.mutateAsync(schema.parse(toInput(value)));
        setSavedValues(value);
        await onSuccess?.(result);
      } catch (error) {
        showSubmitIssues(formApi, listErrorIssues(error));
      }
    },
  });
  useDefaultUpdates(form, defaultValues);

  const values = useSelector(form.store, (state) => state.values);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  const errorMessage = useSelector(form.store, (state) => findErrorMessage(state.errors));
  const hasUnsavedChanges =
    !isSubmitting && !isDeepEqual(values, defaultValues) && !isDeepEqual(values, savedValues);

  async function submit(): Promise<void> {
    if (form.state.isSubmitting) return;
    // TanStack Form refuses to submit while a previous refusal is still set on a field.
    showSubmitIssues(form, []);
    await form.handleSubmit();
  }

  return { ...form, values, submit, isSubmitting, errorMessage, hasUnsavedChanges };
}
