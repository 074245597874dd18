import { SCREEN_TITLES } from "../screen-titles";
import { describeOperator, type LegalDocument } from "./document";

export const PRIVACY_NOTICE: LegalDocument = {
  title: SCREEN_TITLES.privacy,
  summary: "What Dailies holds about you, who sees it, and how to take it away.",
  listSections: (operator) => [
    {
      heading: "Who we are",
      paragraphs: [
        `${describeOperator(operator)} We are the controller of your personal data. Write to ${operator.email} about anything on this page.`,
      ],
    },
    {
      heading: "What we hold",
      paragraphs: [
        "For everyone: your e-mail address, your name and phone number if you give them, your signed-in devices and alert settings, and your pencils, bookings, messages, invoices, reviews, reports and blocks.",
        "For crew: your profile, photo, credits, kit, home postcode, invoicing details, applications, badge documents and diary. From a calendar that you import or subscribe to, we keep its name, its address and the busy dates, and nothing else about its events.",
        "For productions: your company’s details, colleagues, jobs, shoots, call sheets and private notes on crew.",
        "Card and bank details are typed on the payment provider’s own pages and never reach us.",
      ],
    },
    {
      heading: "Why we hold it",
      paragraphs: [
        "Most of it is needed to provide the service that you signed up for. Invoices are kept because tax law requires it. Reports, suspensions and limits on use serve our legitimate interest in keeping Dailies safe.",
        "Badges are optional and rest on your consent, which you withdraw by removing the badge.",
        "Suggested crew are ordered automatically by availability, grade, distance, rating, verified insurance and how recently the diary was confirmed. Union membership never affects the order, and nobody can pay for a place in it.",
      ],
    },
    {
      heading: "Who sees it",
      paragraphs: [
        "People signed in to Dailies see a crew member’s profile, reviews, pending and verified badges, town and distance in whole miles, and whether each day is free. They do not see a home postcode, or who else has pencilled a day. A union card badge shows that you are a member.",
        "Your e-mail address and phone number are shown only to the other side of a paid booking, though a company’s colleagues see each other’s e-mail addresses. Until a booking is paid, we hide contact details typed into messages and other text before we store it.",
        "Our staff see accounts, badge documents, bookings and invoices. The staff console shows a message only when someone in the conversation reports it.",
        "Our payment provider receives what it needs to take and pay out money. E-mail passes through our mail provider, and push notifications through Apple or Google. We do not sell your data, show advertising or use analytics.",
      ],
    },
    {
      heading: "What is stored on your device",
      paragraphs: [
        "The website sets one cookie, which keeps you signed in, and your browser stores your role and any unsent messages. The app keeps a copy of your profile, calendar, conversations and call sheets for use offline. Signing out clears them.",
      ],
    },
    {
      heading: "How long we keep it",
      paragraphs: [
        "We keep your data until you delete your account. A DBS certificate is deleted as soon as we have decided on it.",
        "After a deletion, issued invoices stay with the other party, reviews that you wrote stay without your name, and so does a record of past pencils and bookings. Text that other people wrote is theirs, and stays. If the account was suspended, we keep a keyed hash of its e-mail address so that it cannot sign up again.",
      ],
    },
    {
      heading: "Your rights",
      paragraphs: [
        `You can correct your details, download your data and delete your account in Settings. To object to a use of your data, restrict it, or ask for anything that your screens do not show, write to ${operator.email}.`,
        "You can complain to the Information Commissioner’s Office at ico.org.uk.",
      ],
    },
  ],
};
