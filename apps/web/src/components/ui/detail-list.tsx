export function DetailList({ details }: { details: readonly { label: string; value: string }[] }) {
  return (
    <dl className="space-y-2">
      {details.map(({ label, value }, index) => (
        <div key={index} className="flex justify-between gap-4">
          <dt className="text-muted min-w-16">{label}</dt>
          <dd className="min-w-24 text-right whitespace-pre-line">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
