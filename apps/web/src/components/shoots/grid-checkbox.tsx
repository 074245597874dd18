import { IconCheck } from "@tabler/icons-react";

interface GridCheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A native input, because a grid mounts dozens and `Checkbox` is several components deep. */
export function GridCheckbox({ label, value, onChange }: GridCheckboxProps) {
  return (
    <label className="grid min-h-9 w-12 cursor-pointer place-items-center *:[grid-area:1/1] pointer-coarse:min-h-11">
      <input
        type="checkbox"
        aria-label={label}
        checked={value}
        onChange={(event) => onChange(event.target.checked)}
        className="border-input checked:border-primary checked:bg-primary size-5 cursor-pointer appearance-none rounded-md border"
      />
      {value && (
        <IconCheck
          aria-hidden
          stroke={3}
          className="text-background pointer-events-none size-3.5"
        />
      )}
    </label>
  );
}
