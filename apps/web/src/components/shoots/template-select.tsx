import { useNavigate } from "@tanstack/react-router";

import { Select } from "@/components/ui/select";
import { TEMPLATE_LABEL, useTemplateOptions } from "@dailies/client/shoots/templates";

export function TemplateSelect({ templateId = "" }: { templateId?: string }) {
  const navigate = useNavigate();
  const options = useTemplateOptions();
  if (options.length === 0) return null;
  return (
    <Select
      aria-label={TEMPLATE_LABEL}
      placeholder={TEMPLATE_LABEL}
      options={options}
      value={templateId}
      className="w-72"
      onValueChange={(id) =>
        navigate({ to: "/shoots/new", search: { templateId: id }, replace: true })
      }
    />
  );
}
