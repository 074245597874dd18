import { cn } from "@/lib/cn";
import { getInitials } from "@dailies/rules/text";
import { getAvatarClass } from "@dailies/theme/classes";

const SIZE_CLASSES = { sm: "size-8 text-sm", md: "size-10.5 text-base", lg: "size-20 text-3xl" };

interface AvatarProps {
  /** The user or company id, which selects the colour. */
  id: string;
  name: string;
  photoUrl?: string | null;
  size?: keyof typeof SIZE_CLASSES;
  className?: string;
}

/** Decorative: the name must also appear as text. */
export function Avatar({ id, name, photoUrl, size = "md", className }: AvatarProps) {
  return (
    <span
      aria-hidden
      className={cn(
        "font-display text-foreground/90 inline-flex shrink-0 items-center justify-center overflow-hidden rounded-full font-normal select-none",
        getAvatarClass(id),
        SIZE_CLASSES[size],
        className,
      )}
    >
      {photoUrl ? (
        <img src={photoUrl} alt="" loading="lazy" className="size-full object-cover" />
      ) : (
        // Generated content keeps the initials out of the label of an enclosing control.
        <span data-initials={getInitials(name)} className="before:content-[attr(data-initials)]" />
      )}
    </span>
  );
}
