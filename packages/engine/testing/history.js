import { addDays } from "../src/index.js";
import { TODAY, aBlock } from "./records.js";

const STATUSES = { d: "done", m: "missed", s: "skipped", r: "rescheduled" };

/** `pastBlocks("07:00", "dmms")` is a block a day, ending yesterday: done, missed twice, skipped. */
export const pastBlocks = (clock, outcomes, fields) =>
  [...outcomes].map((letter, index) =>
    aBlock(`${addDays(TODAY, index - outcomes.length)} ${clock}`, {
      status: STATUSES[letter],
      ...fields,
    }),
  );
