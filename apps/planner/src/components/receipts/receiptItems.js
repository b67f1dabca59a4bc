import {
  WINDOW_DAYS,
  daysUntilPatterns,
  hourAt,
  isAccepted,
  moveResults,
  receiptsBetween,
  todayOf,
} from "@hourkept/engine";
import { adviceFor, historyFor } from "@hourkept/store";
import { countOf } from "../../text/words";

const heading = (title, hint) => ({
  type: "heading",
  key: title,
  props: { title, hint },
});

const section = (title, hint, items) =>
  items.length ? [heading(title, hint), ...items] : [];

const patternItems = (plan) => {
  const waiting = daysUntilPatterns(plan);
  if (waiting)
    return [
      heading(
        "Patterns",
        `Patterns need 7 days of history: ${countOf(waiting, "more day")} to go.`,
      ),
    ];

  const { patterns, recommendations } = adviceFor(plan);
  const accepted = plan.recommendations.filter(isAccepted);
  const noteFor = (pattern) => {
    const answers = ({ kind, move, taskId }) =>
      move.type === "moveTime" &&
      (pattern.id === kind ||
        taskId === pattern.taskId ||
        hourAt(move.from.start, plan.user.timeZone) === pattern.hour);
    if (recommendations.some(answers))
      return "A move above helps with this too.";
    const fading = pattern.kind !== "repeatMiss" && accepted.some(answers);
    return fading
      ? "You've made a move for this, and no other qualifies."
      : "No move qualifies right now.";
  };
  const movesFor = (group) => ({
    own: recommendations.filter(({ patternId }) =>
      group.some(({ id }) => id === patternId),
    ),
    note: noteFor(group[0]),
  });
  const overloads = patterns.filter(({ kind }) => kind === "overload");
  const cards = patterns
    .filter(({ kind }) => kind !== "overload")
    .map((pattern) => ({
      type: "pattern",
      key: pattern.id,
      props: { pattern, moves: movesFor([pattern]) },
    }));
  if (overloads.length) {
    cards.push({
      type: "overload",
      key: "overload",
      props: { patterns: overloads, moves: movesFor(overloads) },
    });
  }
  return [
    heading(
      "Patterns",
      !cards.length && `Nothing stands out in the last ${WINDOW_DAYS} days.`,
    ),
    ...cards,
  ];
};

/** The Receipts list as `{type, key, props}`, with a receipt for each day since `from`. */
export const receiptItems = (plan, from) => {
  const hours = historyFor(plan).hours.filter(({ total }) => total);
  return [
    { type: "week", key: "week", props: { plan } },
    ...patternItems(plan),
    ...section(
      "Did it work?",
      null,
      moveResults(plan).map((result) => ({
        type: "result",
        key: result.recommendation.id,
        props: { result },
      })),
    ),
    ...section(
      "Your hours",
      `Blocks done by hour of the day, over the last ${WINDOW_DAYS} days.`,
      hours.length ? [{ type: "hours", key: "hours", props: { hours } }] : [],
    ),
    ...section(
      "Day by day",
      "Adherence is the blocks done, out of those done, skipped or missed.",
      receiptsBetween(plan, from, todayOf(plan)).map((receipt) => ({
        type: "day",
        key: receipt.date,
        props: { receipt },
      })),
    ),
  ];
};
