import { COMMISSION_PERCENT } from "@dailies/rules/pricing";

import { SCREEN_TITLES } from "../screen-titles";
import { describeOperator, type LegalDocument } from "./document";

export const TERMS_OF_USE: LegalDocument = {
  title: SCREEN_TITLES.terms,
  summary: "What you agree to when you find work or book crew on Dailies.",
  listSections: (operator) => [
    {
      heading: "What Dailies is",
      paragraphs: [
        `${describeOperator(operator)} It is for adults who work in, or hire for, film, television and events in the UK.`,
        "We introduce crew and productions and arrange payment. The agreement for the work is between the two of them. We do not employ crew, and each side looks after its own tax, insurance and safety.",
      ],
    },
    {
      heading: "Your account",
      paragraphs: [
        "You sign in with a code sent to your e-mail address, so keep that inbox secure. You choose once whether the account is for crew or a production. Keep your profile, diary and jobs true. Anyone that a company invites can pencil, message and pay on its behalf.",
      ],
    },
    {
      heading: "Pencils and bookings",
      paragraphs: [
        "A pencil is not a booking. Either side can end it, and it lapses at the time shown. Crew can hold several pencils for the same day: the first to be paid becomes the booking, and the others are released.",
        "A pencil fixes its day rate and kit. Where we have set a minimum rate for a grade, you cannot offer less.",
      ],
    },
    {
      heading: "Payment",
      paragraphs: [
        `The production pays by card for the days and kit, plus VAT where the crew member is registered, plus our commission of ${COMMISSION_PERCENT}% of the days and kit. The total is shown before payment. Crew pay nothing, and their share goes to their own payout account.`,
        "A card is charged only once the days are secured. We issue the crew member’s invoice on their behalf, and our own for the commission.",
      ],
    },
    {
      heading: "Cancelling",
      paragraphs: [
        "Either side can ask to cancel a paid booking, and the other can answer. Our staff then refund it in full, or decline and say why. The booking stands until the refund is confirmed, when its days are freed and credit notes are issued.",
      ],
    },
    {
      heading: "Badges and reviews",
      paragraphs: [
        "A verified badge means that our staff have seen a document that appeared valid. It is not a guarantee, so make any checks that the law or your insurer requires.",
        "Each side of a paid booking can review the other once, after its last day. Reviews must be honest and about the work.",
      ],
    },
    {
      heading: "Conduct",
      paragraphs: [
        "Do not harass or mislead anyone, send spam, offer unsafe or unlawful work, upload what is not yours, or work around the hiding of contact details. What you post stays yours, and you let us show it on Dailies.",
        "You can report a person, job, message or review, and block anyone you would rather not work with. We may remove content or suspend an account that breaks these terms. A suspension ends open pencils and jobs; paid bookings stand.",
      ],
    },
    {
      heading: "Leaving, and disputes",
      paragraphs: [
        "You can delete your account in Settings once it has no paid booking still to come and no payment or refund going through.",
        `To question a decision or make a complaint, write to ${operator.email}.`,
      ],
    },
  ],
};
