// Usage: parse-calendar-command FROM TO < calendar.ics. Prints the result of `parseBusyDates` as JSON.
import { text } from "node:stream/consumers";

import { parseBusyDates } from "@dailies/core/calendar-sources/ics/parse";

const [from, to] = process.argv.slice(2);
if (!from || !to) throw new Error("Expected the arguments FROM and TO");

process.stdout.write(JSON.stringify(parseBusyDates(await text(process.stdin), { from, to })));
