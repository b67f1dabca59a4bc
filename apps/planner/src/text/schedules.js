import { lengthText } from "@hourkept/engine";
import { clockRangeText, clockText, monthDayText, weekdaysText } from "./times";
import { joined } from "./words";

const repeatText = ({ kind, days, n }) => {
  if (kind === "weekly") return weekdaysText(days);
  if (kind === "everyN") return n === 1 ? "Daily" : `Every ${n} days`;
  return { daily: "Daily", weekdays: "Weekdays" }[kind];
};

/** "1 h · Weekdays · 07:00" */
export const taskText = ({
  defaultMinutes,
  recurrence,
  startTime,
  dayOffStartTime,
  endDate,
  fixed,
}) =>
  joined(
    lengthText(defaultMinutes),
    repeatText(recurrence),
    startTime && clockText(startTime),
    dayOffStartTime &&
      dayOffStartTime !== startTime &&
      `${clockText(dayOffStartTime)} on days off`,
    endDate && recurrence.kind !== "none" && `until ${monthDayText(endDate)}`,
    fixed && "Fixed time",
  );

export const shiftText = (shift) =>
  shift?.enabled
    ? `${clockRangeText(shift.start, shift.end)}${shift.end < shift.start ? ", overnight" : ""}`
    : "Day off";

export const usualWeekText = (days) => {
  const worked = days.filter(({ enabled }) => enabled);
  if (!worked.length) return "No fixed hours";
  const sameHours = new Set(worked.map(shiftText)).size === 1;
  return joined(
    weekdaysText(worked.map(({ weekday }) => weekday)),
    sameHours ? shiftText(worked[0]) : "Hours vary",
  );
};
