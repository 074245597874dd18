import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";

import { renderScreen } from "./support/render-app";
import { readTestData } from "./support/test-data";
import { createTestDevice } from "./support/test-device";

const { ids, tokens } = readTestData();

/** `expectedText` appears only once the screen has loaded its data. */
const SCREENS: [name: string, token: string | null, path: string, expectedText: string | RegExp][] =
  [
    ["Welcome", null, "/", "Sign in or join"],
    ["Privacy", null, "/privacy", "Who we are"],
    ["Terms of use", null, "/terms", "What Dailies is"],
    ["Change e-mail address", tokens.crew, "/change-email", /@example\.com$/],
    ["Delete account", tokens.crew, "/delete-account", /You have a paid booking for/],
    ["Blocked accounts", tokens.crew, "/blocked", "You haven’t blocked anyone"],
    ["Report", tokens.crew, `/report?subjectType=job&subjectId=${ids.openJob}`, "Send report"],
    ["Suspended home", tokens.suspended, "/home", /If you think this is a mistake/],
    ["Role", tokens.withoutRole, "/role", "I’m crew"],
    ["Profile tab", tokens.crew, "/account", "Tom Okafor"],
    ["Company tab", tokens.production, "/account", "Northlight"],
    ["Profile setup", tokens.crewWithoutProfile, "/profile/edit", "Home postcode"],
    ["Profile edit", tokens.crew, "/profile/edit", /Focus Puller/],
    ["Badges", tokens.crew, "/badges", "Union card"],
    ["Badge upload", tokens.crew, "/badges/union", /union membership public/],
    ["Company setup", tokens.productionWithoutCompany, "/company", "Billing address"],
    ["Crew home", tokens.crew, "/home", "Next booking"],
    ["Calendar", tokens.crew, "/calendar", "Mark unavailable"],
    ["Block days", tokens.crew, "/diary/block", "Private note"],
    ["Outside pencil", tokens.crew, "/diary/outside-pencil", "Private note"],
    ["Linked calendars", tokens.crew, "/diary/calendars", "Create private link"],
    ["Import a file", tokens.crew, "/diary/import", "Choose a file"],
    ["Subscribe to a calendar", tokens.crew, "/diary/subscribe", "Calendar address"],
    ["Post job", tokens.production, "/jobs/new", "Department"],
    ["Edit job", tokens.production, `/jobs/${ids.openJob}/edit`, "Department"],
    ["Job detail", tokens.crew, `/jobs/${ids.openJob}`, "Drama pick-ups"],
    ["Suggested crew", tokens.production, `/jobs/${ids.openJob}`, /Tom Okafor/],
    ["Production home", tokens.production, "/home", "Drama pick-ups"],
    ["Applicants", tokens.production, `/jobs/${ids.openJob}?tab=applicants`, "No applicants yet"],
    ["Job pencils", tokens.production, `/jobs/${ids.openJob}?tab=pencils`, "No pencils yet"],
    ["Job choice", tokens.production, `/pencils/new?userId=${ids.crewUser}`, "Drama pick-ups"],
    [
      "Pencil offer",
      tokens.production,
      `/pencils/new?userId=${ids.crewUser}&jobId=${ids.openJob}`,
      "£440.00",
    ],
    ["Shoots", tokens.production, "/shoots", "2 roles · 1 pencil · 0 booked"],
    ["New shoot", tokens.production, `/shoots/new?templateId=${ids.shoot}`, "Gaffer"],
    ["Shoot", tokens.production, `/shoots/${ids.shoot}`, "Niamh O'Neill"],
    ["Edit shoot", tokens.production, `/shoots/${ids.shoot}/edit`, "PO number"],
    ["Add a shoot role", tokens.production, `/shoots/${ids.shoot}/add-role`, "Department"],
    ["Move a shoot", tokens.production, `/shoots/${ids.shoot}/move`, "New dates"],
    ["Pay for a shoot", tokens.production, `/shoots/${ids.shoot}/pay`, "Pay £1,650.00"],
    ["Search", tokens.production, "/crew", /Tom Okafor/],
    ["Crew profile", tokens.production, `/crew/${ids.crewUser}`, /Tom Okafor/],
    ["Open pencils", tokens.crew, "/pencils", "Accept hold"],
    ["Pencil detail", tokens.crew, `/pencils/${ids.offeredPencil}`, "Accept hold"],
    ["Confirm and pay", tokens.production, `/pencils/${ids.heldPencil}/pay`, "£880.00"],
    ["Payment result", tokens.production, `/checkouts/${ids.paidCheckout}`, /Tom Okafor/],
    ["Bookings", tokens.crew, "/bookings", /Studio shoot/],
    ["Booking", tokens.crew, `/bookings/${ids.paidBooking}`, /Studio shoot/],
    ["Review", tokens.crew, `/bookings/${ids.paidBooking}/review`, /Reviews open on Tue 16 March/],
    [
      "Review form",
      tokens.reviewingProduction,
      `/bookings/${ids.endedBooking}/review`,
      "Post review",
    ],
    ["Reviews to write", tokens.reviewingProduction, "/inbox?tab=reviews", /Charity appeal/],
    [
      "Reviews of a production",
      tokens.crew,
      `/companies/${ids.reviewedCompany}/reviews`,
      "Wrapped on time.",
    ],
    ["CV", tokens.crew, "/profile/cv", "The Salt Road"],
    ["CV credit", tokens.crew, "/profile/credit", "Save credit"],
    ["CV preview", tokens.crew, `/crew/${ids.crewUser}`, "The Salt Road"],
    ["Inbox", tokens.crew, "/inbox", "Call time is 07:30."],
    ["Thread", tokens.production, `/threads/${ids.thread}`, "Call time is 07:30."],
    ["New thread", tokens.production, `/threads/new?crewUserId=${ids.crewUser}`, "Drama pick-ups"],
    [
      "Booking with a request to cancel",
      tokens.crew,
      `/bookings/${ids.paidBooking}`,
      "Answer the request",
    ],
    ["Invoices", tokens.production, "/inbox?tab=invoices", /Commission · Studio shoot/],
    ["Invoice export", tokens.crew, "/invoices/export", "Export CSV"],
    ["Payouts by tax year", tokens.crew, "/payouts", "Tax year 2026–27"],
    ["Colleagues", tokens.production, "/colleagues", /Invited · expires/],
    ["Colleague's invitation", tokens.invitee, "/role", "Join Northlight"],
    ["Colleague's company details", tokens.callSheetColleague, "/company", /Wardour Street/],
    ["Crew list", tokens.production, "/crew-list", "Tom Okafor"],
    ["Crew list note", tokens.production, `/crew/${ids.crewUser}`, "Save note"],
    [
      "Call sheet days",
      tokens.callSheetColleague,
      `/shoots/${ids.callSheetShoot}/call-sheets`,
      "1 to confirm",
    ],
    [
      "Call sheet form",
      tokens.callSheetColleague,
      `/shoots/${ids.callSheetShoot}/call-sheets/2027-03-03`,
      "Send update",
    ],
    ["Call sheet", tokens.callSheetCrew, `/call-sheets/${ids.callSheet}`, "Park by gate B."],
    ["Payouts", tokens.crew, "/payouts", /ready/i],
    ["Notifications", tokens.crew, "/notifications", /Studio shoot/],
    ["Settings", tokens.crew, "/settings", "Save contact details"],
    ["Data credits", tokens.crew, "/data-credits", "Code-Point Open"],
    ["Not found", tokens.crew, "/no-such-screen", "Not found"],
  ];

test.each(SCREENS)("renders %s", async (_name, token, path, expectedText) => {
  renderScreen(createTestDevice(token), path);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test.each([
  ["Invoice", tokens.crew, `/invoices/${ids.invoice}`],
  ["Call sheet PDF", tokens.callSheetCrew, `/call-sheets/${ids.callSheet}/pdf`],
])("loads the file of %s", async (_name, token, path) => {
  renderScreen(createTestDevice(token), path);

  expect(await screen.findByRole("button", { name: "Share PDF", disabled: false })).toBeTruthy();
});
