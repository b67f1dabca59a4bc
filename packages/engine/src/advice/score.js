import { groupedBy, memoized, sortedBy, sumOf } from "../lists.js";
import { partOfHour, prefersHour } from "../time/dayParts.js";
import { tallyOf } from "./history.js";
import { highestFirst, isBelow } from "./thresholds.js";
import { factorBases } from "./wording.js";

export const MIN_GAIN = 0.15;
export const ENOUGH_BLOCKS = 4;
export const UNTRIED_HOUR = 0.6;
const FACTORS = [
  { name: "Slot adherence", weight: 0.5 },
  { name: "Task adherence", weight: 0.3 },
  { name: "Preferred time of day", weight: 0.1 },
  { name: "Load relief", weight: 0.1 },
];
const NEIGHBOURS = [
  { away: -2, weight: 1 / 3 },
  { away: -1, weight: 2 / 3 },
  { away: 1, weight: 2 / 3 },
  { away: 2, weight: 1 / 3 },
];

/** Adherence, with `estimate` standing in for each block short of four. */
const padded = ({ done, total }, estimate) =>
  (done + Math.max(ENOUGH_BLOCKS - total, 0) * estimate) /
  Math.max(total, ENOUGH_BLOCKS);

const estimateFromNeighbours = (hours, hour) => {
  const weighted = (key) =>
    sumOf(
      NEIGHBOURS,
      ({ away, weight }) => weight * hours[(hour + away + 24) % 24][key],
    );
  return (weighted("done") + UNTRIED_HOUR) / (weighted("total") + 1);
};

/** −1 for staying on an overloaded day, up to 1 for taking minutes off it. */
const reliefOf = ({ load, minutes, removed = 0 }) => {
  if (!load?.overloaded) return 0;
  if (!removed) return -1;
  return Math.min(removed / Math.min(load.planned - load.ceiling, minutes), 1);
};

/**
 * Scores an option `{task, hour, load, minutes, removed}`: the task at that hour,
 * with `removed` of its `minutes` taken off a day that has that load.
 */
export const scorerOf = ({ hours, ofTask }) => {
  const slotValues = hours.map((tally) =>
    padded(tally, estimateFromNeighbours(hours, tally.hour)),
  );
  const partsOf = memoized((taskId) =>
    groupedBy(ofTask(taskId), ({ hour }) => partOfHour(hour)),
  );
  const taskTally = ({ task, hour }) =>
    tallyOf(partsOf(task.id).get(partOfHour(hour)) ?? []);
  const valuesOf = (option) => [
    slotValues[option.hour],
    padded(taskTally(option), slotValues[option.hour]),
    Number(prefersHour(option.task, option.hour)),
    reliefOf(option),
  ];

  const totalOf = (option) =>
    valuesOf(option).reduce(
      (sum, value, row) => sum + value * FACTORS[row].weight,
      0,
    );

  const factorsOf = (option) => {
    const tallies = [hours[option.hour], taskTally(option)].map(
      ({ done, total }) => ({
        done,
        total,
        estimated: total < ENOUGH_BLOCKS,
      }),
    );
    const bases = factorBases(option, ...tallies);
    return valuesOf(option).map((value, row) => ({
      ...FACTORS[row],
      value,
      contribution: value * FACTORS[row].weight,
      basis: bases[row],
      ...tallies[row],
    }));
  };

  return { totalOf, factorsOf };
};

export const gainsEnough = (total, currentTotal) =>
  !isBelow(total - currentTotal, MIN_GAIN);

/**
 * Contributions and their total to three decimals. The rows that lose most by
 * rounding down are rounded up, until the rows add up to the total.
 */
export const roundedScore = (factors) => {
  const exact = factors.map(({ contribution }) => contribution * 1000 + 1e-6);
  const rows = exact.map(Math.floor);
  const total = Math.round(sumOf(exact, Number));
  const order = sortedBy([...rows.keys()], (row) =>
    highestFirst(exact[row] - rows[row]),
  );
  for (const row of order.slice(0, total - sumOf(rows, Number))) rows[row] += 1;
  return { contributions: rows.map((row) => row / 1000), total: total / 1000 };
};
