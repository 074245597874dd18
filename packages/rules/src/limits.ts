export const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  jsonBodyBytes: 256 * KILOBYTE,
  socketFrameBytes: 16 * KILOBYTE,
  uploadBytes: 15 * MEGABYTE,
  imagePixels: 100_000_000,
  rateCardBytes: 2 * MEGABYTE,
  calendarFileBytes: 20 * MEGABYTE,
  jobDateCount: 180,
  jobPlaceCount: 200,
  shootRoleCount: 60,
  /** Leaves room for a grade's name in the title of each of the shoot's jobs. */
  shootNameLength: 80,
  yearsAhead: 2,
  calendarRangeDays: 800,
  calendarSourceCount: 10,
  calendarUrlLength: 2000,
  diaryEntryCount: 100,
  minDayRatePence: 50_00,
  maxDayRatePence: 20_000_00,
  maxKitHirePence: 20_000_00,
  minTravelRadiusMiles: 5,
  maxTravelRadiusMiles: 200,
  kitItemCount: 100,
  creditCount: 300,
  nameLength: 120,
  poNumberLength: 40,
  addressLength: 500,
  urlLength: 500,
  noteLength: 500,
  bioLength: 600,
  reviewLength: 1000,
  messageLength: 4000,
  descriptionLength: 10_000,
  pageSize: 100,
} as const;

/** Example: "15 MB". */
export function formatMegabytes(byteCount: number): string {
  return `${byteCount / MEGABYTE} MB`;
}
