export { advise } from "./advice/advise.js";
export { isAccepted } from "./advice/decisions.js";
export { hintsFor } from "./advice/bestTimes.js";
export {
  WINDOW_DAYS,
  daysUntilPatterns,
  historyOf,
  tallyOf,
  windowStart,
} from "./advice/history.js";
export { plannedMinutesOf } from "./advice/load.js";
export { MIN_GAIN, roundedScore } from "./advice/score.js";
export { hourText, lengthText } from "./advice/wording.js";
export { daysToCatchUp, rangesAway } from "./blocks/catchUp.js";
export { conflictsOf } from "./blocks/conflicts.js";
export { blocksPlannedOn, blocksShownOn } from "./blocks/day.js";
export { hasPlus } from "./blocks/limit.js";
export { recountDay } from "./blocks/recount.js";
export { remindersFor } from "./blocks/reminders.js";
export * from "./blocks/status.js";
export { refusalOf } from "./edits/changes.js";
export * as edits from "./edits/index.js";
export { restOfToday } from "./edits/outcomes.js";
export { nextDayFor } from "./edits/planning.js";
export { acceptRecommendation, movesSeries } from "./edits/recommendations.js";
export { hasOccurrencesToRetime } from "./edits/series.js";
export { NEW_TASK } from "./edits/tasks.js";
export { undoStepsFor } from "./edits/undo.js";
export * from "./lists.js";
export { receiptOf, receiptsBetween } from "./receipts/days.js";
export { RESULT_DAYS, moveResults } from "./receipts/moveResults.js";
export { recapRange, weeklyRecap } from "./receipts/recap.js";
export * from "./records/credentials.js";
export * from "./records/limits.js";
export {
  RECORD_KINDS,
  recordErrors,
  writableFields,
} from "./records/schemas.js";
export { foldText, wholeNumberFrom } from "./records/text.js";
export * from "./records/versions.js";
export { notPlacedOn, planOccurrences } from "./recurrence/occurrences.js";
export {
  followsSeries,
  isActive,
  isInSeries,
  nextDates,
  repeats,
  startTimeOn,
} from "./recurrence/rules.js";
export { isAway } from "./schedule/away.js";
export { proposeWakingHours, wakingHoursOf } from "./schedule/wakingHours.js";
export * from "./schedule/workHours.js";
export * from "./tasks/library.js";
export * from "./time/dates.js";
export * from "./time/dayParts.js";
export * from "./time/spans.js";
export * from "./time/zones.js";
