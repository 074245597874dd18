import { eq } from "drizzle-orm";

import { createReview } from "@dailies/core/reviews/create";
import { bookings } from "@dailies/db/schema/bookings";
import { notifications } from "@dailies/db/schema/notifications";

import { createPaidBooking } from "./bookings";
import type { Demo } from "./demo";
import { postJob } from "./jobs";

type DemoBooking = Awaited<ReturnType<typeof createPaidBooking>>;
type ReviewRow = [stars: number, text: string];

interface ReviewedJob {
  productionLogin: string;
  title: string;
  daysAgo: number;
  /** By crew login. */
  reviews: Record<string, [ofCrew: ReviewRow, ofProduction?: ReviewRow]>;
}

const REVIEWED_JOBS: ReviewedJob[] = [
  {
    productionLogin: "northlight",
    title: "Arena concert film",
    daysAgo: 56,
    reviews: {
      priya: [
        [5, "Long lens, no rehearsal, and she never missed."],
        [5, "Clear call sheet and a proper prep day."],
      ],
      tom: [
        [5, "Calm under pressure and lovely with the trainees."],
        [5, "Well run. We wrapped on time."],
      ],
      sian: [[5, "Quick, quiet and always a step ahead."]],
      marek: [
        [5, "Fixed a dead motor between songs. Nobody noticed."],
        [4, "Good team. Parking was a scramble."],
      ],
      dana: [[5, "Immaculate prep. Our operator asked for her again."]],
      callum: [[5, "The tidiest camera reports that we have had."]],
    },
  },
  {
    productionLogin: "quayside",
    title: "Stunt unit, five cameras",
    daysAgo: 54,
    reviews: {
      priya: [[5, "Ran the whole camera floor without a raised voice."]],
      tom: [
        [4, "Very good on the tracking vehicle. We would book him again."],
        [4, "A long day, but safe and well fed."],
      ],
      sian: [
        [5, "One take at the crash, and it was pin sharp."],
        [5, "A thorough safety briefing and kind people."],
      ],
      marek: [[4, "Solid work on a difficult day."]],
      yusuf: [[5, "Rigged three crash cameras before breakfast."]],
    },
  },
  {
    productionLogin: "larkfield",
    title: "Stand-up special",
    daysAgo: 51,
    reviews: {
      tom: [
        [5, "Ninety minutes wide open without a soft frame."],
        [5, "Friendly, organised and straight about the hours."],
      ],
      sian: [[5, "A pleasure from prep to wrap."]],
      marek: [
        [5, "Knows live work inside out."],
        [5, "Would work with them any time."],
      ],
      yusuf: [[4, "Reliable and easy to have around."]],
      callum: [[5, "Kept four cameras in cards and batteries all night."]],
    },
  },
];

/** For the oldest of the past bookings, in order. The later ones are left to be reviewed. */
const PAST_BOOKING_REVIEWS: [ofCrew: ReviewRow, ofProduction: ReviewRow][] = [
  [
    [5, "Four days of wind and salt, and the kit came back spotless."],
    [5, "They looked after us in grim weather."],
  ],
  [
    [5, "Fast resets and great with the client in the room."],
    [5, "Everything was where they said it would be."],
  ],
  [
    [4, "Excellent on the high-speed work."],
    [4, "A tight schedule, handled fairly."],
  ],
  [
    [5, "Slotted into the main unit as if she had been there all along."],
    [5, "A welcoming set for a daily."],
  ],
];

async function reviewBooking(
  { id, production, crew }: DemoBooking,
  ofCrew: ReviewRow,
  ofProduction?: ReviewRow,
) {
  await createReview(production, { id, stars: ofCrew[0], text: ofCrew[1] });
  if (ofProduction) await createReview(crew, { id, stars: ofProduction[0], text: ofProduction[1] });
}

/** Creates the earliest bookings, which exist to give the crew and the productions their ratings. */
export async function seedReviewedJobs(demo: Demo): Promise<void> {
  for (const { productionLogin, title, daysAgo, reviews } of REVIEWED_JOBS) {
    const dates = [demo.getDate(-daysAgo)];
    demo.setHoursAgo((daysAgo + 2) * 24);
    const job = await postJob(demo, productionLogin, {
      title,
      dates,
      places: Object.keys(reviews).length,
    });
    for (const [crewLogin, rows] of Object.entries(reviews)) {
      demo.setHoursAgo((daysAgo + 2) * 24);
      const booking = await createPaidBooking(demo, job, crewLogin);
      demo.setHoursAgo((daysAgo - 2) * 24);
      await reviewBooking(booking, ...rows);
    }
    // This job's notifications and review prompts would outnumber the recent ones.
    const { db, clock } = demo.context;
    await db
      .update(bookings)
      .set({ reviewPromptedAt: clock.now() })
      .where(eq(bookings.jobId, job.id));
    await db.delete(notifications).where(eq(notifications.jobId, job.id));
  }
}

export async function seedReviews(demo: Demo, pastBookings: DemoBooking[]): Promise<void> {
  demo.setHoursAgo(20 * 24);
  for (const [index, booking] of pastBookings.entries()) {
    const rows = PAST_BOOKING_REVIEWS[index];
    if (rows) await reviewBooking(booking, ...rows);
  }
}
