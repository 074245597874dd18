/** A ref callback that focuses its element on mount, for a view whose only task is one field. */
export function focusElement(element: HTMLElement | null): void {
  element?.focus();
}
