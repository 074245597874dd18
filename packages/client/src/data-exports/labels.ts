export const DATA_EXPORT_LABELS = { download: "Download my data" };
