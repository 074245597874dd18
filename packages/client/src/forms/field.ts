/** The part of a TanStack Form field that an input component needs. */
export interface FormField<Value> {
  name: string;
  state: { value: Value; meta: { errors: readonly unknown[] } };
  handleChange: (value: NoInfer<Value>) => void;
}

/** The part of `useApiForm`'s result that form-level components need. */
export interface FormStatus {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  /** A refusal that belongs to no rendered field. */
  errorMessage: string | undefined;
}

export function findErrorMessage(errors: readonly unknown[]): string | undefined {
  return errors.find((error) => typeof error === "string");
}

export function getFieldError<Value>(field: FormField<Value>): string | undefined {
  return findErrorMessage(field.state.meta.errors);
}
