import { dateAt, lengthText } from "@hourkept/engine";
import { dateText, momentText, timeText } from "./times";
import { inlineTitleOf } from "./words";

/** A move's two sides, such as `["07:00", "18:00"]`. */
const sidesOf = ({ type, from, to }, zone) => {
  if (type === "moveTime")
    return [timeText(from.start, zone), timeText(to.start, zone)];
  if (type === "moveDay")
    return [dateText(dateAt(from.start, zone)), momentText(to.start, zone)];
  return [lengthText(from.minutes), to ? lengthText(to.minutes) : "dropped"];
};

/** "Move ‘Gym’ 07:00 → 18:00" */
export const moveText = ({ move, date }, task, zone) => {
  const name = `‘${inlineTitleOf(task)}’`;
  if (move.type === "drop") return `Drop ${name} on ${dateText(date)}`;
  const verb = move.type === "shorten" ? "Shorten" : "Move";
  return `${verb} ${name} ${sidesOf(move, zone).join(" → ")}`;
};

/** "Gym: 1 of 6 at 07:00, 5 of 6 since moving to 18:00" */
export const resultText = (
  { recommendation: { move, before, date }, since },
  task,
  zone,
) => {
  const [from, to] = sidesOf(move, zone);
  const name = inlineTitleOf(task);
  const after = since.total
    ? `${since.done} of ${since.total}`
    : "nothing recorded yet";
  if (move.type === "moveTime") {
    const earlier = before?.total
      ? `${before.done} of ${before.total} at ${from}`
      : `was at ${from}`;
    return `${name}: ${earlier}, ${after} since moving to ${to}`;
  }
  const change = {
    moveDay: `moved to ${to}`,
    shorten: `shortened to ${to}`,
    drop: to,
  }[move.type];
  return `${name}: ${change}, then ${after}${since.total ? " done" : ""} on ${dateText(date)}`;
};
