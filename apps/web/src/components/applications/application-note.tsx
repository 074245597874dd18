export function ApplicationNote({ note }: { note: string }) {
  return (
    <blockquote className="border-input text-muted min-w-0 border-l-2 pl-3 whitespace-pre-line">
      {note}
    </blockquote>
  );
}
