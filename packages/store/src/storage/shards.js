import { groupedBy, monthOf, sortedBy, sumOf } from "@hourkept/engine";
import {
  DATE_FIELDS,
  firstKeptMonth,
  keptMonthOf,
  nextMonth,
} from "../months.js";
import { selectNow, selectToday } from "../selectors.js";
import { encodeShard } from "./format.js";

// Leaves room within 3 MB for the keys and the index.
const BUDGET_BYTES = 2_900_000;
const TASK_SHARDS = 16;

export const UNSENT = "unsent/";

const partOf = (kind, record) => {
  if (DATE_FIELDS[kind]) return keptMonthOf(kind, record);
  return kind === "tasks"
    ? record.id.charCodeAt(record.id.length - 1) % TASK_SHARDS
    : "all";
};

const sameItems = (a, b) =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const withText = (shard, stored) => {
  const unchanged =
    stored &&
    sameItems(stored.records, shard.records) &&
    sameItems(stored.unsentIds, shard.unsentIds);
  const text = unchanged ? stored.text : encodeShard(shard);
  const bytes =
    (unchanged && stored.bytes) || new TextEncoder().encode(text).length;
  return { ...shard, text, bytes };
};

/**
 * The state as the values to store, and the first month that they hold whole.
 * Unsent records are stored twice, in their shard and in an `unsent/` twin that
 * is never evicted, so that neither one's loss loses an edit.
 */
export const shardsOf = (state, stored) => {
  const queued = groupedBy(Object.values(state.queue), ({ kind }) => kind);
  const all = Object.entries(state.records).flatMap(([kind, byId]) => {
    const unsent = new Set(queued.get(kind)?.map(({ id }) => id));
    return [
      ...groupedBy(Object.values(byId), (record) => partOf(kind, record)),
    ].map(([part, records]) => ({
      name: `${kind}/${part}`,
      month: DATE_FIELDS[kind] && part,
      kind,
      records,
      unsentIds: records.filter(({ id }) => unsent.has(id)).map(({ id }) => id),
    }));
  });
  const twins = all
    .filter(({ unsentIds }) => unsentIds.length)
    .map(({ name, kind, unsentIds }) => ({
      name: UNSENT + name,
      kind,
      unsentIds,
      records: unsentIds.map((id) => state.records[kind][id]),
    }));

  let keptFrom = firstKeptMonth(selectNow(state));
  const isKept = ({ month }) => !month || month >= keptFrom;
  let shards = [...twins, ...all]
    .filter(isKept)
    .map((shard) => withText(shard, stored.get(shard.name)));
  const thisMonth = monthOf(selectToday(state));
  while (
    sumOf(shards, ({ bytes }) => bytes) > BUDGET_BYTES &&
    keptFrom < thisMonth
  ) {
    keptFrom = nextMonth(keptFrom);
    shards = shards.filter((shard) => isKept(shard) && shard.kind !== "recaps");
  }

  const { wholeFrom } = state.progress;
  return {
    shards,
    wholeFrom: wholeFrom && sortedBy([wholeFrom, keptFrom], String)[1],
  };
};
