/** Labelled values, aligned left for a wide card. `DetailList` suits a narrow one. */
export function TermList({ terms }: { terms: readonly { label: string; value: string }[] }) {
  return (
    <dl className="@container space-y-3">
      {terms.map(({ label, value }) => (
        <div key={label} className="flex gap-4">
          <dt className="text-muted w-20 shrink-0 @sm:w-28">{label}</dt>
          <dd className="min-w-0 whitespace-pre-line">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
