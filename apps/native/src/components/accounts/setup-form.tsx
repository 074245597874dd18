import { type ReactNode } from "react";

import { FormScreen } from "@/components/ui/form-screen";
import type { FormStatus } from "@dailies/client/forms/field";

import { SetupTopBar } from "./setup-top-bar";

interface SetupFormProps {
  form: FormStatus;
  text: { title: string; description: string; submitLabel: string };
  children: ReactNode;
}

/** The screen layout that Profile edit and Company setup share. */
export function SetupForm({ form, text, children }: SetupFormProps) {
  return (
    <FormScreen
      form={form}
      title={text.title}
      subtitle={text.description}
      submitLabel={text.submitLabel}
      topBar={<SetupTopBar />}
    >
      {children}
    </FormScreen>
  );
}
