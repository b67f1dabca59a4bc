import Papa from "papaparse";
import { doneMinutesOf, statusAt, endOf } from "../blocks/status.js";
import { earliestFirst, indexedById } from "../lists.js";
import { isLive } from "../records/versions.js";
import { clockAt } from "../time/zones.js";

// Without it, spreadsheets read the file in the computer's own code page.
const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_START = /^[=+\-@\t\r\n]/;

const COLUMNS = {
  Date: ({ planDate }) => planDate,
  Start: ({ start, timeZone }) => clockAt(start, timeZone),
  End: (row) => clockAt(endOf(row), row.timeZone),
  Task: ({ title }) => title,
  Status: ({ status }) => status,
  "Planned minutes": ({ minutes }) => minutes,
  "Done minutes": doneMinutesOf,
  "Actual start": ({ actualStart, timeZone }) =>
    actualStart && clockAt(actualStart, timeZone),
  Snoozes: ({ snoozeCount }) => snoozeCount,
  "Skip reason": ({ skipReason }) => skipReason,
  "Time zone": ({ timeZone }) => timeZone,
};

/**
 * Every block as a spreadsheet row, in the zone it was lived in. Text is always
 * quoted, since some locales' spreadsheets also split on semicolons.
 */
export const historyCsv = ({ users: [user], tasks, blocks }, now) => {
  const tasksById = indexedById(tasks);
  const rows = earliestFirst(blocks.filter(isLive)).map((block) => ({
    ...block,
    status: statusAt(block, now),
    timeZone: block.timeZone ?? user.timeZone,
    title: tasksById.get(block.taskId)?.title,
  }));
  const table = {
    fields: Object.keys(COLUMNS),
    data: rows.map((row) => Object.values(COLUMNS).map((cell) => cell(row))),
  };
  const options = {
    escapeFormulae: FORMULA_START,
    quotes: (cell) => typeof cell === "string",
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, options);
};
