import {
  DAY,
  RESULT_DAYS,
  addDays,
  monthOf,
  utcDateOf,
} from "@hourkept/engine";

/** The kinds that are pulled and kept by month, with the field that dates them. */
export const DATE_FIELDS = { blocks: "planDate", recommendations: "date" };

export const nextMonth = (month) => monthOf(addDays(`${month}-01`, 31));

export const monthsBetween = (from, to) => {
  const months = [];
  for (
    let month = monthOf(from);
    month <= monthOf(to);
    month = nextMonth(month)
  ) {
    months.push(month);
  }
  return months;
};

/** The first month that a phone keeps: advice and its results read no further back. */
export const firstKeptMonth = (now) =>
  monthOf(utcDateOf(now - (RESULT_DAYS + 1) * DAY));

/** An occurrence moved into the past stays with its own date, which it keeps empty. */
export const keptMonthOf = (kind, record) => {
  const date = record[DATE_FIELDS[kind]];
  return monthOf(record.occurrenceDate > date ? record.occurrenceDate : date);
};
