import { useNavigate } from "@tanstack/react-router";
import { toast } from "sonner";

/** Returns the success handler of a setup form, which shows `message` and opens the home page. */
export function useFinishSetup(message: string) {
  const navigate = useNavigate();
  return async () => {
    await navigate({ to: "/home" });
    toast.success(message);
  };
}
