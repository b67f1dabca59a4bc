import { sumOf } from "../lists.js";
import { derivedId } from "../records/ids.js";
import { isLive } from "../records/versions.js";
import { DAY } from "../time/dates.js";
import { partOfHour } from "../time/dayParts.js";
import { spanOf, spansOverlap } from "../time/spans.js";
import { dateAt } from "../time/zones.js";
import { tallyOf } from "./history.js";
import { explanationOf } from "./wording.js";

const SUPPRESSED_FOR = 7 * DAY;

const totalOf = (factors) => sumOf(factors, ({ contribution }) => contribution);

/** The blocks behind the pattern and behind both sides of the score. */
const blocksCounted = ({ outcomes }, { pattern, current, proposed }) => {
  const scored = outcomes.filter(({ block, hour }) =>
    [current, proposed].some((option) =>
      block.taskId === option.task.id
        ? partOfHour(hour) === partOfHour(option.hour)
        : hour === option.hour,
    ),
  );
  return [
    ...new Set([...pattern.blockIds, ...scored.map(({ block }) => block.id)]),
  ];
};

const recommendationOf = ({ plan, history, factorsOf }, proposal) => {
  const { pattern, block, from, type, current, proposed, slots } = proposal;
  const { task, hour } = current;
  const to = slots[0] ?? null;
  const move = { type, from: { start: from.start, minutes: from.minutes }, to };
  const factors = factorsOf(proposed);
  const currentFactors = factorsOf(current);
  const subject = block?.id ?? task.id;
  return {
    id: derivedId(
      pattern.kind,
      subject,
      from.start,
      type,
      to?.start,
      to?.minutes,
    ),
    userId: plan.user.id,
    date: from.planDate,
    kind: pattern.kind,
    patternId: pattern.id,
    taskId: task.id,
    targetBlockId: block?.id ?? null,
    move,
    explanation: explanationOf(pattern, move, proposed.hour, factors),
    factors,
    total: totalOf(factors),
    currentFactors,
    currentTotal: totalOf(currentFactors),
    before: tallyOf(
      history.ofTask(task.id).filter((outcome) => outcome.hour === hour),
    ),
    blockIds: blocksCounted(history, proposal),
    state: "open",
  };
};

/** Collects recommendations, so that no two take the same task, time or place. */
export const proposalsFor = (outlook) => {
  const { now, user, recommendations } = outlook.plan;
  const dismissed = recommendations.filter(
    (each) =>
      each.state === "dismissed" &&
      isLive(each) &&
      now < (each.decidedAt ?? each.updatedAt) + SUPPRESSED_FOR,
  );
  const made = [];
  const claimed = [];
  return {
    made,
    add: (proposal) => {
      made.push(recommendationOf(outlook, proposal));
      claimed.push(...proposal.slots.map(spanOf));
    },
    hasTask: (taskId) => made.some((each) => each.taskId === taskId),
    addsTo: (date) =>
      made.some(
        ({ move }) =>
          move.type === "moveDay" &&
          dateAt(move.to.start, user.timeZone) === date,
      ),
    isUnclaimed: (slot) =>
      !claimed.some((span) => spansOverlap(span, spanOf(slot))),
    isDismissed: ({ kind, date }, task) =>
      dismissed.some(
        (each) =>
          each.kind === kind &&
          (task ? each.taskId === task.id : each.date === date),
      ),
  };
};
