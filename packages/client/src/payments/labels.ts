export const PAYMENT_LABELS = {
  payment: "Payment",
  addPlace: "Add a place",
};

export const PAYMENT_TITLE = "Confirm and pay";
