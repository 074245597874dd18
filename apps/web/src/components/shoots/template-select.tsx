import { useNavigate } from "@tanstack/react-router";

import { Select } from "@/components/ui/select";
import type { Shoot } from "@dailies/api/types.gen";
import { TEMPLATE_LABEL, useTemplateOptions } from "@dailies/client/shoots/templates";

export function TemplateSelect({ template }: { template?: Shoot }) {
  const navigate = useNavigate();
  const options = useTemplateOptions(template);
  if (options.length === 0) return null;
  return (
    <Select
      aria-label={TEMPLATE_LABEL}
      placeholder={TEMPLATE_LABEL}
      options={options}
      value={template?.id ?? ""}
      className="w-[calc(100vw-2rem)] sm:w-72"
      onValueChange={(id) =>
        navigate({ to: "/shoots/new", search: { templateId: id }, replace: true })
      }
    />
  );
}
