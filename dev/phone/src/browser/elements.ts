export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  textContent = "",
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), { className, textContent });
}

/** Holds the dialogs and toasts, which a phone draws outside the app. */
const overlayContainer = document.body.appendChild(document.createElement("div"));

export function appendOverlay(element: HTMLElement): void {
  overlayContainer.append(element);
}

export function removeOverlays(): void {
  overlayContainer.replaceChildren();
}
