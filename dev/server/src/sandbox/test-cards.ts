export const TEST_CARD_NAMES = [
  "success",
  "declined",
  "capture_refused",
  "refund_refused",
  "refund_pending",
] as const;
export type TestCardName = (typeof TEST_CARD_NAMES)[number];

export const TEST_CARDS: Record<TestCardName, { label: string; number: string }> = {
  success: { label: "Successful card", number: "4242 4242 4242 4242" },
  declined: { label: "Declined card", number: "4000 0000 0000 0002" },
  capture_refused: { label: "Capture refused", number: "4000 0000 0000 0341" },
  refund_refused: { label: "Refund refused", number: "4000 0000 0000 5126" },
  refund_pending: { label: "Slow refund", number: "4000 0000 0000 7726" },
};

/** Finds the test card with `cardNumber`, ignoring spaces. */
export function findTestCard(cardNumber: string): TestCardName | undefined {
  const digits = cardNumber.replaceAll(" ", "");
  return TEST_CARD_NAMES.find((name) => TEST_CARDS[name].number.replaceAll(" ", "") === digits);
}
