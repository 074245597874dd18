export const PAYMENT_TITLE = "Confirm and pay";
