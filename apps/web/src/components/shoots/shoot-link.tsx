import { BackLink } from "@/components/ui/back-link";

export function ShootLink({ id, name }: { id: string; name: string }) {
  return (
    <BackLink to="/shoots/$id" params={{ id }}>
      {name}
    </BackLink>
  );
}
