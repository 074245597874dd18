import { useState } from "react";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import type { DateDialogProps, Pickers } from "@/device/pickers";

import { appendOverlay } from "./elements";

function pickFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept,
    hidden: true,
  });
  // A detached input could be garbage-collected while its dialog is open.
  appendOverlay(input);
  return new Promise((resolve) => {
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

function DateDialog({ title, initialDate, minDate, onClose }: DateDialogProps) {
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      isOpen
      onClose={() => onClose(null)}
      footer={<Button label="Done" onPress={() => onClose(selectedDate || null)} />}
    >
      <input
        type="date"
        aria-label={title}
        min={minDate}
        value={selectedDate}
        onChange={(event) => setSelectedDate(event.target.value)}
        className="rounded-control bg-raised text-foreground min-h-12 px-3.5 font-sans scheme-dark"
      />
    </Sheet>
  );
}

export const pickers: Pickers = {
  pickPhoto: () => pickFile("image/*"),
  pickDocument: (contentTypes) => pickFile(contentTypes.join()),
  DateDialog,
};
