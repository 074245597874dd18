import IconPencil from "@tabler/icons-react-native/IconPencil";

import { Icon } from "@/components/ui/icon";
import { LinkRow } from "@/components/ui/link-row";
import { useUrgentHoldPrompt } from "@dailies/client/home/urgent-hold";

export function UrgentHoldPrompt() {
  const prompt = useUrgentHoldPrompt();
  if (!prompt) return null;
  return (
    <LinkRow
      href={`/pencils/${prompt.pencilId}`}
      leading={<Icon icon={IconPencil} color="primary" size={22} />}
      title={prompt.title}
      subtitle={prompt.description}
    />
  );
}
