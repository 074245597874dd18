import { ButtonLink } from "@/components/ui/button";
import { DocumentTitle } from "@/components/ui/page-header";

export function NotFoundNotice({ reason }: { reason: string }) {
  return (
    <div className="mx-auto flex max-w-md flex-col items-center py-16 text-center sm:py-24">
      <DocumentTitle title="Page not found" />
      <span
        aria-hidden
        className="border-primary/55 hatched font-display text-primary flex size-24 items-center justify-center rounded-3xl border text-4xl"
      >
        ?
      </span>
      <h1 className="font-display mt-7 text-4xl">Page not found</h1>
      <p className="text-muted mt-3 text-base">
        {reason} If you have another account, it may belong to that one.
      </p>
      <ButtonLink to="/" variant="primary" className="mt-7">
        Go to home
      </ButtonLink>
    </div>
  );
}

export function NotFound() {
  return <NotFoundNotice reason="The link may be out of date." />;
}
