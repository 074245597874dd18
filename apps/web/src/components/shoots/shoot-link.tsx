import { Link } from "@tanstack/react-router";

/** A shoot's name as a breadcrumb link. */
export function ShootLink({ id, name }: { id: string; name: string }) {
  return (
    <Link
      to="/shoots/$id"
      params={{ id }}
      activeOptions={{ exact: true }}
      className="hover:text-foreground"
    >
      {name}
    </Link>
  );
}
