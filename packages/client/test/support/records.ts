import type { BookingDetail, Pencil } from "@dailies/api/types.gen";
import { calculateKitPence, calculatePrice } from "@dailies/rules/pricing";

export const NOW = new Date("2027-03-01T09:00:00Z");

/** Builds a held pencil for two days at £400, unless `overrides` says otherwise. */
export function buildPencil(overrides: Partial<Pencil> = {}): Pencil {
  const terms = {
    dates: ["2027-03-03", "2027-03-04"],
    dayRatePence: 400_00,
    kit: [],
    ...overrides,
  };
  return {
    id: "pencil-id",
    jobId: "job-id",
    crewUserId: "crew-id",
    job: {
      id: "job-id",
      shootId: null,
      title: "Brand film",
      department: "camera",
      grade: "1st-ac",
      dates: terms.dates,
      callTime: null,
      postcode: "SL0 0NH",
      town: "Iver",
      status: "open",
    },
    company: {
      id: "company-id",
      name: "Northlight",
      ratingAvg: 0,
      ratingCount: 0,
      isDeleted: false,
    },
    crew: {
      userId: "crew-id",
      displayName: "Tom Okafor",
      grade: "1st-ac",
      photoUrl: null,
      isDeleted: false,
    },
    kitPence: calculateKitPence(terms),
    price: calculatePrice(terms, { isVatRegistered: false }),
    status: "held",
    rank: 1,
    isCapturing: false,
    lostDates: [],
    hasChallenged: false,
    isChallenged: false,
    renewalHours: null,
    counterOffer: null,
    replacedById: null,
    bookingId: null,
    expiresAt: "2027-03-02T09:00:00.000Z",
    createdAt: NOW.toISOString(),
    ...terms,
  };
}

export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  const pencil = buildPencil();
  return {
    ...pencil.price,
    id: "booking-id",
    pencilId: pencil.id,
    pencil,
    status: "awaiting_payment",
    paymentId: null,
    paidAt: null,
    contact: null,
    paymentProblem: null,
    history: [],
    ...overrides,
  };
}
