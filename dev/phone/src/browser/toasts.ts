import type { Toasts } from "@/device/toasts";

import { appendOverlay, createElement } from "./elements";

const TOAST_DURATION_MS = 4000;

function showToast(role: "status" | "alert", message: string): void {
  const toast = createElement(
    "div",
    "pointer-events-none fixed inset-x-8 top-4 z-[10000] rounded-3xl bg-raised px-5 py-3 text-center font-sans text-sm text-foreground shadow-lg",
    message,
  );
  toast.role = role;
  appendOverlay(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

export const toasts: Toasts = {
  showSuccess: (message) => showToast("status", message),
  showError: (message) => showToast("alert", message),
};
