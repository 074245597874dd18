import { Progress } from "@base-ui/react/progress";

import { describeUploadProgress } from "@dailies/client/files/use-upload";

export function UploadProgress({ percent }: { percent: number }) {
  return (
    <Progress.Root value={percent} className="flex flex-col gap-1.5">
      <Progress.Track className="bg-raised h-1.5 overflow-hidden rounded-full">
        <Progress.Indicator className="bg-primary motion-safe:transition-[width]" />
      </Progress.Track>
      <Progress.Label className="text-muted text-[0.8125rem] tabular-nums">
        {describeUploadProgress(percent)}
      </Progress.Label>
    </Progress.Root>
  );
}
