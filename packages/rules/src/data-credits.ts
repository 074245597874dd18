export const DATA_CREDITS_INTRODUCTION =
  "Dailies works out distances and place names from open postcode data. No address is sent to a map service.";

interface DataCredit {
  title: string;
  statements: string[];
  links: { label: string; url: string }[];
}

/** The licences of the bundled postcode tables require these statements wherever they are used. */
export const DATA_CREDITS: readonly DataCredit[] = [
  {
    title: "Code-Point Open",
    statements: [
      "Contains Ordnance Survey data © Crown copyright and database right 2025.",
      "Contains Royal Mail data © Royal Mail copyright and database right 2025.",
      "Contains National Statistics data © Crown copyright and database right 2025.",
      "Licensed under the Open Government Licence v3.0.",
    ],
    links: [
      {
        label: "Open Government Licence",
        url: "https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/",
      },
    ],
  },
  {
    title: "GeoNames",
    statements: [
      "Contains data from GeoNames, licensed under CC BY 4.0. Positions are averaged and names are edited.",
    ],
    links: [
      { label: "geonames.org", url: "https://www.geonames.org/" },
      { label: "CC BY 4.0", url: "https://creativecommons.org/licenses/by/4.0/" },
    ],
  },
  {
    title: "Geolytix",
    statements: ["Contains data from Geolytix Supermarket Retail Points © Geolytix 2024."],
    links: [],
  },
];
