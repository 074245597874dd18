import { addCredit } from "@dailies/core/cvs/credits";
import { saveBio } from "@dailies/core/cvs/cv";
import { getProfile } from "@dailies/core/profiles/profile";
import { getGradeName } from "@dailies/rules/roles";

import type { Demo } from "./demo";

const BIOS = {
  tom: "Focus puller with nine years on commercials and high-end drama. At home wide open on anamorphics, on a gimbal or on a tracking vehicle. I prep thoroughly and run a quiet, tidy camera team.",
  priya:
    "Twelve years on features and commercials, large format and 35mm. I can bring a regular second and trainee.",
  sian: "Period and returning drama, mostly A camera. Fluent in Welsh and happy on long location blocks.",
  marek:
    "Music videos, live sessions and long single takes. I came up through a rental house and can fix most things on the floor.",
  ellie: "Recently stepped up after five years as a second on studio features.",
  dana: "Commercials and tabletop, with plenty of high-speed and motion control.",
  yusuf:
    "Documentary and branded work with small crews. Drone and underwater housings are no trouble.",
  callum: "Loader and second on drama. Clean paperwork and quick lens changes.",
  ines: "I shoot drama and fashion with natural light and a small package.",
  owen: "On-set colour, checked backups and same-night dailies from my own cart.",
  hana: "Documentary recordist, used to travelling light and to sensitive interviews.",
  lukasz: "Drama mixer with a full cart and a regular boom team.",
  niamh: "Gaffer on commercials and promos, with my own van and a battery-first approach.",
  kofi: "Dolly, crane and car rigs, on location and in the studio.",
  bea: "Natural beauty, period hair and casualty effects for every skin tone.",
  rhys: "Factual and sport across the North West.",
  amara: "I call awards nights, conferences and live broadcasts.",
  fraser: "Handheld and studio operator who knows the Highlands in all weathers.",
};

const PRODUCTIONS: [title: string, company: string, yearsAgo: number][] = [
  ["The Salt Road", "Quayside Pictures", 1],
  ["Night Bus Home", "Larkfield Films", 1],
  ["Winter coats campaign", "Northlight", 1],
  ["Harbour Lights, series two", "Quayside Pictures", 2],
  ["A Field in October", "Larkfield Films", 2],
  ["Electric hatchback launch", "Northlight", 2],
  ["The Understudy", "Tin Roof Television", 3],
  ["Low Tide Sessions", "Larkfield Films", 3],
  ["Marrow Lane", "Tin Roof Television", 4],
  ["Paper Crowns", "Quayside Pictures", 5],
];

export async function seedCvs(demo: Demo): Promise<void> {
  const currentYear = Number(demo.getDate(0).slice(0, 4));
  for (const [crewIndex, [login, bio]] of Object.entries(BIOS).entries()) {
    const crew = await demo.signIn(login);
    await saveBio(crew, bio);
    const role = getGradeName((await getProfile(crew)).grade);
    const productions = PRODUCTIONS.filter((_, index) => index % 2 === crewIndex % 2);
    for (const [title, company, yearsAgo] of productions) {
      await addCredit(crew, { title, role, company, year: currentYear - yearsAgo });
    }
  }
}
