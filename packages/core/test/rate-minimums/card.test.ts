import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";

import { DEPARTMENTS } from "@dailies/rules/roles";

import { parseRateCard } from "../../src/rate-minimums/card/parse";
import { findRole } from "../../src/rate-minimums/card/roles";

const HEADER = "Role,Minimum,From";
const GAFFER = {
  department: "lighting",
  grade: "gaffer",
  minDayRatePence: 1200_00,
  effectiveFrom: "2027-04-01",
};

function parseLines(...lines: string[]) {
  return parseRateCard(Buffer.from(lines.join("\n")));
}

describe("layout", () => {
  test.each([";", "\t", "|"])("the delimiter %j is found below a title", (delimiter) => {
    const lines = ["Role~Minimum~From", "Gaffer~£1,200~2027-04-01"].map((line) =>
      line.replaceAll("~", delimiter),
    );
    expect(parseLines("Rates, terms and notes", ...lines).rows).toEqual([GAFFER]);
  });

  test.each(["utf-8", "utf-16le", "utf-16be", "windows-1252"])("%s is decoded", (encoding) => {
    const content = iconv.encode(`${HEADER}\r\nGaffer,£1200,1 April 2027`, encoding, {
      addBOM: true,
    });
    expect(parseRateCard(content).rows).toEqual([GAFFER]);
  });

  test.each([
    "JOB TITLE,DAILY RATE (£),START DATE",
    "grade,min_day_rate,effective_from",
    "grade,minDayRate,effectiveFrom",
    "Position,Fee,Rate valid from",
    "Role,Day rate (excl. kit),W.E.F.",
    "Role,10 hr day,From",
  ])("the header %s is understood", (header) => {
    expect(parseLines(header, "Gaffer,1200,2027-04-01").rows).toEqual([GAFFER]);
  });

  test("hourly, weekly and maximum rates are ignored", () => {
    const header = "Role,Min hourly,Weekly rate,Max day rate,Day rate,From";
    expect(parseLines(header, "Gaffer,120,6000,1500,1200,2027-04-01").rows).toEqual([GAFFER]);
  });

  test.each([
    "Basic rate (10+1),6th day",
    "Shoot rate,Travel day rate",
    "Rate,5 day rate",
    "Day rate,Min £/hr",
    "Day rate,Min OT",
    "Day rate,Minimum (ex VAT) per week",
    "Day rate,Day rate inc. kit",
    "Day rate,Day rate plus kit",
    "Rate ex VAT per day,Rate ex VAT per hour",
    "Day rate (OT after 10 hrs),Night rate",
    "Shoot & prep day rate,Night rate",
    "Holiday-inclusive day rate,Night rate",
    "2026/7 day rate (rest of UK),Prep day",
    "Day rate (plus travel),Rest day",
    "Day rate (excluding overtime),Holiday pay",
  ])("the day rate is the first of %s", (headings) => {
    expect(parseLines(`Role,${headings},From`, "Gaffer,1200,825,2027-04-01").rows).toEqual([
      GAFFER,
    ]);
  });

  test("a later table of weekly rates gives no minimums", () => {
    const { rows } = parseLines(
      HEADER,
      "Gaffer,1200,2027-04-01",
      "Role,Weekly rate,From",
      "Spark,1700,2027-04-01",
    );
    expect(rows).toEqual([GAFFER]);
  });

  test("line numbers count blank lines and line breaks inside cells", () => {
    const { problems } = parseLines('Role,"Minimum\nday rate",From', "", "Falconer,500,2027-04-01");
    expect(problems).toMatchObject([{ line: 4 }]);
  });

  test("a section row may have text in an unused column", () => {
    expect(
      parseLines(`${HEADER},Notes`, "LIGHTING,,,Ten hours", "Gaffer,1200,2027-04-01").problems,
    ).toEqual([]);
  });

  test("a repeated row gives one minimum", () => {
    expect(parseLines(HEADER, "Gaffer,1200,2027-04-01", "Gaffer,1200,1 Apr 2027").rows).toEqual([
      GAFFER,
    ]);
  });

  test.each([
    ["can’t find the column headings", ["Gaffer,1200,2027-04-01"]],
    ["no rates", [HEADER]],
    [
      "“Min (drama)” and “Min (factual)”",
      ["Role,Min (drama),Min (factual),From", "Gaffer,500,400,2027-04-01"],
    ],
    [
      "Line 2 has a stray quotation mark",
      [HEADER, '"Gaffer,1200,2027-04-01', "Spark,340,2027-04-01"],
    ],
    ["1,000 rows", [HEADER, "Gaffer,1200,2027-04-01\n".repeat(1001)]],
  ])("an unusable card is refused with: %s", (expectedMessage, lines) => {
    expect(() => parseLines(...lines)).toThrow(expectedMessage);
  });
});

describe("cells", () => {
  test("every name and alias identifies its own grade", () => {
    for (const grade of DEPARTMENTS.flatMap((department) => department.grades)) {
      for (const name of [grade.id, grade.name, ...grade.aliases]) {
        expect(findRole(name.toUpperCase())?.grade.id).toBe(grade.id);
      }
    }
  });

  test("a section row completes a role's name", () => {
    expect(parseLines(HEADER, "SOUND DEPT", "Trainee,150,2027-04-01").rows).toMatchObject([
      { grade: "sound-trainee" },
    ]);
  });

  test("a department column decides between two roles with one short name", () => {
    expect(parseLines(`Dept,${HEADER}`, "Grip,Best Boy,400,2027-04-01").rows).toMatchObject([
      { grade: "best-boy-grip" },
    ]);
  });

  test.each(["£1,200.00", "1200,00", "1.200,00", "1 200", "GBP 1200", "£1200 per day"])(
    "%s is £1,200",
    (rate) => {
      expect(parseLines(HEADER, `Gaffer,"${rate}",2027-04-01`).rows).toEqual([GAFFER]);
    },
  );

  test.each([
    "1/4/27",
    "46478",
    "01.04.2027",
    "01-Apr-27",
    "April 1, 2027",
    "Thursday 1st April 2027",
    "2027/04/01",
    "2027-04-01 00:00:00",
  ])("%s is 1 April 2027", (date) => {
    expect(parseLines(HEADER, `Gaffer,1200,"${date}"`).rows).toEqual([GAFFER]);
  });

  test("the preview says that a numeric date was read day first", () => {
    expect(parseLines(HEADER, "Gaffer,1200,04/01/2027").dateNote).toContain("is 4 January 2027");
  });

  test.each([
    ["“1.200” is not one clear amount", ["Gaffer,1.200,2027-04-01"]],
    ["“400-500” is not one clear amount", ["Gaffer,400-500,2027-04-01"]],
    ["“$400” is not one clear amount", ["Gaffer,$400,2027-04-01"]],
    ["not between £50 and £20,000", ["Gaffer,40,2027-04-01"]],
    ["more cells than there are headings", ["Gaffer,322,50,2027-04-01"]],
    ["can’t read the date “31/02/2027”", ["Gaffer,400,31/02/2027"]],
    ["4 January 2027 or 1 April 2027", ["Gaffer,400,04/01/2027", "Spark,340,04/13/2027"]],
    ["“Gaffer (trainee)” is not a role", ["Gaffer (trainee),200,2027-04-01"]],
    ["Best Boy or Best Boy Grip", ["GRIP", "Best Boy,400,2027-04-01"]],
    [
      "different rate for the same date on line 3",
      ["Spark,340,2027-04-01", "Electrician,360,2027-04-01"],
    ],
  ])("a doubtful row is left out with: %s", (expectedMessage, lines) => {
    const { rows, problems } = parseLines(HEADER, ...lines);
    expect(rows).toEqual([]);
    expect(problems[0]?.message).toContain(expectedMessage);
  });
});
