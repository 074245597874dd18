export const THREAD_LABELS = {
  messages: "Messages",
  compose: "Write a message",
  discard: "Discard",
  open: "Message",
  retry: "Retry",
  send: "Send",
};

export const MASKING_HINT = "Phone numbers and e-mails are hidden until a booking is paid.";

export function getEmptyThreadText(counterpartName: string) {
  return {
    title: "No messages yet",
    description: `Ask ${counterpartName} anything about this job.`,
  };
}
