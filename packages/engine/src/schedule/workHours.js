import { addDays, weekdayOf } from "../time/dates.js";
import { spanBetween } from "../time/zones.js";

export const usualWeekOf = (workSchedule) =>
  workSchedule?.days ?? weekOfShifts([]);

export const usualShiftOn = (workSchedule, date) => {
  const weekday = weekdayOf(date);
  return usualWeekOf(workSchedule).find((day) => day.weekday === weekday);
};

/** The shift that starts on a date, or null on a day off. */
export const shiftOn = (workSchedule, date) => {
  const shift =
    workSchedule?.overrides?.[date] ?? usualShiftOn(workSchedule, date);
  return shift?.enabled ? shift : null;
};

export const isWorkday = (workSchedule, date) =>
  shiftOn(workSchedule, date) !== null;

/** The shifts that start on a date or on the day either side of it, as spans. */
export const shiftsAround = ({ user, workSchedule }, date) =>
  [-1, 0, 1].flatMap((days) => {
    const day = addDays(date, days);
    const shift = shiftOn(workSchedule, day);
    return shift
      ? [spanBetween(day, shift.start, shift.end, user.timeZone)]
      : [];
  });

export const shiftOf = ({ enabled, start, end }) => ({
  enabled,
  start,
  end,
  overnight: end <= start,
});

/** Seven days with the same hours, worked on the given weekdays. */
export const weekOfShifts = (weekdays, start = "09:00", end = "17:00") =>
  Array.from({ length: 7 }, (_, weekday) => ({
    weekday,
    ...shiftOf({ enabled: weekdays.includes(weekday), start, end }),
  }));
