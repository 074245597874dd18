export const SUSPENSION_LABELS = { title: "Your account is suspended", invoices: "Your invoices" };
