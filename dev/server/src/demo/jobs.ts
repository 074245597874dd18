import { type Job, JobInput } from "@dailies/api/jobs";
import type { ActorContext } from "@dailies/core/context";
import { cancelJob } from "@dailies/core/jobs/lifecycle";
import { createJob } from "@dailies/core/jobs/save";

import type { Demo } from "./demo";

export interface DemoJob extends Job {
  production: ActorContext;
}

export type DemoJobs = Awaited<ReturnType<typeof seedJobs>>;

const JOB_DEFAULTS = {
  department: "camera",
  grade: "1st-ac",
  callTime: "07:30",
  postcode: "SL0 0NH",
  dayRatePence: 450_00,
  description: "Ten-hour days plus an hour for lunch. Parking and catering are provided.",
  status: "open",
};

export async function postJob(
  demo: Demo,
  productionLogin: string,
  input: Pick<JobInput, "title" | "dates"> & Partial<JobInput>,
): Promise<DemoJob> {
  const production = await demo.signIn(productionLogin);
  const job = await createJob(production, JobInput.parse({ ...JOB_DEFAULTS, ...input }));
  return { ...job, production };
}

/** Posts the upcoming jobs, and returns those that other subjects add to. */
export async function seedJobs(demo: Demo) {
  demo.setHoursAgo(72);
  await postJob(demo, "northlight", {
    title: "Summer campaign, second unit",
    dates: demo.listDates(60, 4),
    status: "draft",
  });
  await postJob(demo, "northlight", {
    title: "Gaffer, car commercial",
    dates: demo.listDates(3, 3),
    department: "lighting",
    grade: "gaffer",
    dayRatePence: 550_00,
  });
  await postJob(demo, "quayside", {
    title: "B camera 1st AC, six-part thriller",
    dates: demo.listDates(35, 40),
    postcode: "TW17 0QD",
    places: 2,
  });
  await postJob(demo, "quayside", {
    title: "Stage manager, awards night",
    dates: demo.listDates(12, 2),
    department: "live-events",
    grade: "stage-manager",
    postcode: "M50 3AZ",
    dayRatePence: 400_00,
  });
  const cancelledJob = await postJob(demo, "northlight", {
    title: "Rooftop idents",
    dates: demo.listDates(28, 1),
  });
  await cancelJob(cancelledJob.production, cancelledJob.id);

  return {
    studioShoot: await postJob(demo, "northlight", {
      title: "1st AC, three-day studio shoot",
      dates: demo.listDates(3, 3),
      dayRatePence: 480_00,
      description:
        "A car commercial on one stage: large-format camera, anamorphic lenses and a lot of crane work. Your own focus kit is welcome.",
    }),
    musicVideo: await postJob(demo, "larkfield", {
      title: "Music video, night shoot",
      dates: demo.listDates(8, 2),
      callTime: "17:00",
      postcode: "E9 5EN",
    }),
    dramaPickUps: await postJob(demo, "northlight", {
      title: "1st AC, drama pick-ups",
      dates: demo.listDates(21, 2),
      postcode: "WD6 1JG",
      dayRatePence: 460_00,
    }),
    fashionFilm: await postJob(demo, "larkfield", {
      title: "Focus puller, fashion film",
      dates: demo.listDates(25, 1),
      postcode: "E8 3RL",
      dayRatePence: 500_00,
    }),
    titleSequence: await postJob(demo, "quayside", {
      title: "Title sequence, tabletop",
      dates: demo.listDates(4, 1),
      postcode: "NW10 6HJ",
    }),
    documentary: await postJob(demo, "northlight", {
      title: "Sound recordist, documentary interviews",
      dates: demo.listDates(10, 2),
      department: "sound",
      grade: "sound-recordist",
      postcode: "SE1 9PX",
    }),
  };
}
