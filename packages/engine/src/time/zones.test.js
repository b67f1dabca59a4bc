import fc from "fast-check";
import { DateTime } from "luxon";
import { ZONES, aPlan, aSchedule } from "../../testing/index.js";
import {
  HOUR,
  addDays,
  clockAt,
  dateAt,
  daySpan,
  hoursOfDay,
  instantAt,
  minutesIn,
  proposeWakingHours,
  shiftsAround,
  weekOfShifts,
  weekStartOf,
} from "../index.js";

const iso = (instant) => new Date(instant).toISOString().slice(0, 16);

test("a skipped time moves forward, and a repeated one takes the earlier instant", () => {
  expect(iso(instantAt("2027-03-14", "02:30", "America/New_York"))).toBe(
    "2027-03-14T07:30",
  );
  expect(iso(instantAt("2027-11-07", "01:30", "America/New_York"))).toBe(
    "2027-11-07T05:30",
  );
});

test.each([
  ["2027-03-28", "Europe/London", 23, ["00:00", "02:00", "03:00"]],
  ["2027-10-31", "Europe/London", 25, ["00:00", "01:00", "01:00"]],
  ["2027-03-14", "America/Havana", 23, ["01:00", "02:00", "03:00"]],
])("%s in %s has %i hours", (date, zone, hours, firstMarks) => {
  const { start, end } = daySpan(date, zone);
  const marks = hoursOfDay(date, zone).map((mark) => clockAt(mark, zone));
  expect([(end - start) / HOUR, marks.length]).toEqual([hours, hours]);
  expect(marks.slice(0, 3)).toEqual(firstMarks);
});

test("the 22:00–06:00 shift into London's 31 October is 540 minutes", () => {
  const plan = aPlan({
    workSchedule: aSchedule({ days: weekOfShifts([5], "22:00", "06:00") }),
  });
  expect(minutesIn(shiftsAround(plan, "2027-10-31"))).toBe(540);
});

test("night shifts propose sleeping through the morning", () => {
  expect(proposeWakingHours(weekOfShifts([0, 1, 2], "22:00", "06:00"))).toEqual(
    { wakeTime: "15:00", sleepTime: "07:00" },
  );
  expect(proposeWakingHours(weekOfShifts([0, 1, 2]))).toEqual({
    wakeTime: "07:00",
    sleepTime: "23:00",
  });
});

test("weeks start on Monday, across a year's end", () => {
  expect(["2027-01-03", "2027-01-04"].map(weekStartOf)).toEqual([
    "2026-12-28",
    "2027-01-04",
  ]);
  expect(addDays("2028-02-28", 1)).toBe("2028-02-29");
});

test("the cached offsets agree with luxon in any zone at any instant", () => {
  const instants = fc.integer({
    min: Date.UTC(1960, 0),
    max: Date.UTC(2029, 0),
  });
  fc.assert(
    fc.property(instants, fc.constantFrom(...ZONES), (instant, zone) => {
      const expected = DateTime.fromMillis(instant, { zone }).toFormat(
        "yyyy-MM-dd HH:mm",
      );
      expect(`${dateAt(instant, zone)} ${clockAt(instant, zone)}`).toBe(
        expected,
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
