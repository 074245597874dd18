import { AccountInput } from "@dailies/api/accounts";
import { ProfileInput } from "@dailies/api/profiles";
import { updateAccount } from "@dailies/core/accounts/account";
import { getPayoutStatus, startPayoutOnboarding } from "@dailies/core/payouts/onboarding";
import { saveProfile } from "@dailies/core/profiles/profile";

import type { Demo } from "./demo";

type CrewRow = [
  login: string,
  displayName: string,
  department: string,
  grade: string,
  dayRatePence: number,
  homePostcode: string,
];

const CREW: CrewRow[] = [
  ["tom", "Tom Okafor", "camera", "1st-ac", 450_00, "WD17 1AP"],
  ["priya", "Priya Nair", "camera", "1st-ac", 480_00, "W5 5EP"],
  ["sian", "Siân Pritchard", "camera", "1st-ac", 500_00, "E8 1EA"],
  ["marek", "Marek Nowak", "camera", "1st-ac", 460_00, "RG1 2LU"],
  ["ellie", "Ellie Marsh", "camera", "1st-ac", 450_00, "SL1 1EP"],
  ["dana", "Dana Whitlock", "camera", "1st-ac", 480_00, "TW9 1DN"],
  ["yusuf", "Yusuf Demir", "camera", "1st-ac", 470_00, "N4 2DH"],
  ["callum", "Callum Reid", "camera", "2nd-ac", 260_00, "SW2 1RW"],
  ["ines", "Inês Carvalho", "camera", "director-of-photography", 950_00, "SE15 4ST"],
  ["owen", "Owen Blythe", "camera", "dit", 520_00, "KT1 1EU"],
  ["hana", "Hana Sato", "sound", "sound-recordist", 480_00, "NW5 2LP"],
  ["lukasz", "Łukasz Wójcik", "sound", "production-sound-mixer", 620_00, "W12 7RJ"],
  ["niamh", "Niamh O'Neill", "lighting", "gaffer", 540_00, "UB8 1UW"],
  ["kofi", "Kofi Mensah", "grip", "key-grip", 510_00, "CR0 1EA"],
  ["bea", "Bea Lindqvist", "hair-and-make-up", "make-up-artist", 380_00, "E17 4JF"],
  ["rhys", "Rhys Bevan", "sound", "sound-recordist", 420_00, "M50 2EQ"],
  ["amara", "Amara Eze", "live-events", "stage-manager", 390_00, "M1 1AD"],
  ["fraser", "Fraser Muir", "camera", "camera-operator", 560_00, "G2 1DU"],
];

const PROFILE_DETAILS: Record<string, Partial<ProfileInput>> = {
  tom: {
    showreelUrl: "https://example.com/tom-okafor/showreel",
    kit: [
      { name: "Wireless follow focus", dailyHirePence: 75_00 },
      { name: "13-inch focus monitor", dailyHirePence: 40_00 },
      { name: "Camera cart", dailyHirePence: null },
    ],
  },
  priya: {
    kit: [{ name: "Focus kit with rangefinder", dailyHirePence: 120_00 }],
    tradingName: "Nair Focus Ltd",
    tradingAddress: "4 Example Mews\nLondon W5 5EP",
    vatNumber: "GB 999 9999 73",
  },
  dana: { kit: [{ name: "Focus kit", dailyHirePence: 75_00 }] },
  hana: { kit: [{ name: "Recorder, boom and four radio mics", dailyHirePence: 180_00 }] },
  niamh: { kit: [{ name: "Lighting van", dailyHirePence: 250_00 }] },
};

const LOGIN_WITHOUT_PAYOUTS = "ellie";

export async function seedProfiles(demo: Demo): Promise<void> {
  for (const [index, row] of CREW.entries()) {
    const [login, displayName, department, grade, dayRatePence, homePostcode] = row;
    // Ofcom reserves 07700 900000 to 900999 for fiction.
    const account = AccountInput.parse({ role: "crew", phone: `07700 ${900_100 + index}` });
    await updateAccount(await demo.signIn(login), account);

    const crew = await demo.signIn(login);
    const profile = { displayName, department, grade, dayRatePence, homePostcode };
    await saveProfile(
      crew,
      ProfileInput.parse({
        ...profile,
        travelRadiusMiles: 40,
        tradingAddress: `12 Example Road\n${homePostcode}`,
        ...PROFILE_DETAILS[login],
      }),
    );
    if (login === LOGIN_WITHOUT_PAYOUTS) continue;

    const { url } = await startPayoutOnboarding(crew, "web");
    await demo.completeProviderPage(url);
    // Reading the status stores the provider's result.
    await getPayoutStatus(crew);
  }
}
