import IconSearch from "@tabler/icons-react-native/IconSearch";
import { useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Input } from "@/components/ui/text-field";
import { ROLE_LABELS } from "@dailies/client/roles/labels";
import { searchRoles } from "@dailies/rules/roles";

const MAX_RESULT_COUNT = 8;

interface RoleSearchProps {
  /** The button that opens the search. */
  button?: Omit<ButtonProps, "onPress">;
  onChoose: (gradeId: string) => void;
}

const DEFAULT_BUTTON = {
  label: "Find a role by name",
  variant: "ghost",
  size: "small",
  icon: IconSearch,
  className: "-my-3 self-start px-0",
} as const;

/** Finds a grade by any of its names, which a platform picker cannot do. */
export function RoleSearch({ button = DEFAULT_BUTTON, onChoose }: RoleSearchProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState("");
  const roles = searchRoles(query).slice(0, MAX_RESULT_COUNT);

  function chooseGrade(gradeId: string): void {
    onChoose(gradeId);
    setQuery("");
    setIsOpen(false);
  }

  return (
    <>
      <Button {...button} onPress={() => setIsOpen(true)} />
      <Sheet title="Find a role" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Input
          label={ROLE_LABELS.role}
          placeholder="Focus puller, spark, runner…"
          // oxlint-disable-next-line jsx-a11y/no-autofocus -- The sheet exists for this field.
          autoFocus
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
        {roles.map(({ department, grade }) => (
          <ListRow
            key={grade.id}
            title={grade.name}
            subtitle={[department.name, ...grade.aliases].join(" · ")}
            onPress={() => chooseGrade(grade.id)}
          />
        ))}
        {roles.length === 0 && <Text variant="muted">Nothing matches. Try another word.</Text>}
      </Sheet>
    </>
  );
}
