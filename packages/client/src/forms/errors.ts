import { ApiError, getErrorMessage } from "../http/api-error";

interface InputIssue {
  path: readonly PropertyKey[];
  message: string;
}

interface FormErrors {
  form: string | undefined;
  fields: Record<string, string>;
}

/** Example: `["kit", 0, "name"]` gives "kit[0].name", "kit[0]" and "kit". */
function listFieldNames(path: InputIssue["path"]): string[] {
  return path
    .map((_, index) => path.slice(0, path.length - index).join("."))
    .map((dottedPath) => dottedPath.replace(/\.(\d+)/g, "[$1]"));
}

/** Assigns each issue to its nearest rendered field, or else to the form, so that none is hidden. */
export function assignIssues(
  issues: readonly InputIssue[],
  isFieldRendered: (name: string) => boolean,
): FormErrors {
  const errors: FormErrors = { form: undefined, fields: {} };
  for (const { path, message } of issues) {
    const name = listFieldNames(path).find(isFieldRendered);
    if (name === undefined) errors.form ??= message;
    else errors.fields[name] ??= message;
  }
  return errors;
}

export function listErrorIssues(error: unknown): InputIssue[] {
  const fields = error instanceof ApiError ? Object.entries(error.fields) : [];
  if (fields.length === 0) return [{ path: [], message: getErrorMessage(error) }];
  return fields.map(([dottedPath, message]) => ({ path: dottedPath.split("."), message }));
}
