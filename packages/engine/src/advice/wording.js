import { minutesToClock } from "../time/dates.js";
import { partOfHour } from "../time/dayParts.js";

// Sentences hold 24-hour times and no titles, so that every device makes the
// same ones and the app can restyle their times without touching a user's text.

/** "45 min", "2 h" or "1 h 30 min". */
export const lengthText = (length) => {
  const minutes = Math.round(length);
  const hours = Math.floor(minutes / 60);
  if (!hours) return `${minutes} min`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
};

export const hourText = (hour) => minutesToClock(hour * 60);

const PATTERN_SENTENCES = {
  fakeMorning: ({ done, total }) =>
    `You finished ${done} of ${total} blocks before 09:00.`,
  ignoredSlot: ({ done, total, hour }) =>
    `You finished ${done} of ${total} blocks in the ${hourText(hour)} hour.`,
  repeatMiss: ({ done, total }) =>
    `This task was missed or skipped ${total - done} of the last ${total} times.`,
  overload: ({ planned, available, usual, outOfTime }) =>
    outOfTime
      ? `This day plans ${lengthText(planned)} in ${lengthText(available)} of free time.`
      : `This day plans ${lengthText(planned)}, and you usually finish ${lengthText(usual)}.`,
};

export const patternSentence = (pattern) =>
  PATTERN_SENTENCES[pattern.kind](pattern);

const whyThisHour = (hour, { done, total, estimated }) => {
  const slot = `the ${hourText(hour)} hour`;
  if (!total)
    return `${slot} is untried, so its score is an estimate and it is worth a try`;
  const counts = `in ${slot} you finished ${done} of ${total}`;
  return estimated
    ? `${counts}, so its score is an estimate and it is worth a try`
    : counts;
};

const REASONS = {
  moveTime: (move, hour, slot) => whyThisHour(hour, slot),
  moveDay: ({ from }) =>
    `moving this block to a lighter day takes ${lengthText(from.minutes)} off`,
  shorten: ({ from, to }) =>
    `shortening this block takes ${lengthText(from.minutes - to.minutes)} off`,
  drop: ({ from }) =>
    `dropping this block takes ${lengthText(from.minutes)} off and does not count as a miss`,
};

export const explanationOf = (pattern, move, hour, [slot]) =>
  `${pattern.sentence.slice(0, -1)}; ${REASONS[move.type](move, hour, slot)}.`;

const countsText = ({ done, total, estimated }, where, source) => {
  const counts = total
    ? `${done} of ${total} done ${where}`
    : `Untried ${where}`;
  return estimated ? `${counts}; estimated from ${source}` : counts;
};

const loadText = ({ load, removed }) => {
  if (!load?.overloaded) return "The day is not overloaded";
  const day = `a day that is ${lengthText(Math.ceil(load.planned - load.ceiling))} over`;
  return removed
    ? `Takes ${lengthText(removed)} off ${day}`
    : `Stays on ${day}`;
};

/** What stands behind each of the four factors' values. */
export const factorBases = (option, slot, inPart) => [
  countsText(slot, `at ${hourText(option.hour)}`, "nearby hours"),
  countsText(inPart, `in the ${partOfHour(option.hour)}`, "the hour"),
  option.task.preferredPart === "any"
    ? "Any time suits this task"
    : `You prefer the ${option.task.preferredPart}`,
  loadText(option),
];
