import { useCountdown } from "@dailies/client/time/hooks";

interface CountdownRingProps {
  /** The ISO instant at which the ring was full. */
  start: string;
  /** The ISO instant at which the ring is empty. */
  deadline: string;
}

export function CountdownRing({ start, deadline }: CountdownRingProps) {
  const { label, description, remainingMs } = useCountdown(deadline);
  const remainingFraction = remainingMs / (Date.parse(deadline) - Date.parse(start));
  return (
    <span
      role="timer"
      aria-label={description}
      className="relative grid size-15 shrink-0 place-items-center text-[0.8125rem] font-semibold"
    >
      <svg
        aria-hidden
        viewBox="0 0 60 60"
        fill="none"
        strokeWidth={4}
        className="absolute inset-0 -rotate-90"
      >
        <circle cx={30} cy={30} r={28} className="stroke-raised" />
        <circle
          cx={30}
          cy={30}
          r={28}
          pathLength={1}
          strokeDasharray={`${remainingFraction} 1`}
          strokeLinecap="round"
          className="stroke-primary"
        />
      </svg>
      {label}
    </span>
  );
}
