import * as v from "valibot";
import { endOf } from "../blocks/status.js";
import * as field from "./fields.js";
import {
  MAX_AWAY_RANGES,
  MAX_EARLIER_RULES,
  MAX_SHIFT_OVERRIDES,
} from "./limits.js";

const listOf = (item, length, message) =>
  v.pipe(v.array(item), v.maxLength(length, message));

const versioned = {
  id: field.id,
  updatedAt: field.instant,
  autoAt: v.nullish(field.instant),
  writerId: v.nullish(field.id),
  deletedAt: v.nullish(field.instant),
};

const owned = { ...versioned, userId: field.id };

const shift = {
  enabled: v.boolean(),
  start: field.clock,
  end: field.clock,
  overnight: v.boolean(),
};

const seriesRule = {
  recurrence: field.recurrence,
  defaultMinutes: field.minutes,
  anchorDate: v.nullish(field.date),
  startTime: v.nullish(field.clock),
  dayOffStartTime: v.nullish(field.clock),
};

const slot = v.object({ start: field.instant, minutes: field.minutes });

const factors = listOf(
  v.looseObject({
    name: v.string(),
    value: v.number(),
    weight: v.number(),
    contribution: v.number(),
  }),
  4,
);

/** What a client may write, by kind of record. */
const SCHEMAS = {
  users: v.object({
    ...versioned,
    email: v.pipe(v.string(), v.maxLength(320)),
    timeZone: field.timeZone,
    createdAt: field.instant,
    onboardingDone: v.boolean(),
    wakeTime: v.nullish(field.clock),
    sleepTime: v.nullish(field.clock),
    away: v.nullish(
      listOf(
        v.object({ from: field.date, to: field.date }),
        MAX_AWAY_RANGES,
        `Hourkept keeps up to ${MAX_AWAY_RANGES} spells away. Remove an old one first.`,
      ),
    ),
  }),
  schedules: v.object({
    ...owned,
    days: v.pipe(
      v.array(v.object({ weekday: field.weekday, ...shift })),
      v.length(7),
    ),
    overrides: v.nullish(
      v.pipe(
        v.record(field.date, v.object(shift)),
        v.maxEntries(
          MAX_SHIFT_OVERRIDES,
          `Hourkept keeps up to ${MAX_SHIFT_OVERRIDES} changed days. Reset an old one first.`,
        ),
      ),
    ),
  }),
  tasks: v.object({
    ...owned,
    ...seriesRule,
    title: field.title,
    preferredPart: v.picklist(["morning", "afternoon", "evening", "any"]),
    notes: v.nullish(field.notes),
    archived: v.boolean(),
    createdAt: field.instant,
    endDate: v.nullish(field.date),
    fixed: v.nullish(v.boolean()),
    earlier: v.nullish(
      listOf(
        v.object({ until: field.date, ...seriesRule }),
        MAX_EARLIER_RULES,
        `A series can hold ${MAX_EARLIER_RULES} changes ahead. Edit the task instead.`,
      ),
    ),
  }),
  blocks: v.object({
    ...owned,
    taskId: field.id,
    planDate: field.date,
    start: field.instant,
    minutes: field.minutes,
    status: v.picklist([
      "planned",
      "done",
      "snoozed",
      "skipped",
      "rescheduled",
      "missed",
    ]),
    doneAt: v.nullish(field.instant),
    snoozeCount: field.count,
    skipReason: v.nullish(field.skipReason),
    rescheduledToId: v.nullish(field.id),
    rescheduledFromId: v.nullish(field.id),
    origin: v.picklist(["manual", "recurrence", "recommendation"]),
    createdAt: field.instant,
    timeZone: v.nullish(field.timeZone),
    occurrenceDate: v.nullish(field.date),
    endAt: v.nullish(field.instant),
    originalStart: v.nullish(field.instant),
    actualStart: v.nullish(field.instant),
    actualMinutes: v.nullish(field.actualMinutes),
    settledAt: v.nullish(field.instant),
    rejoinedAt: v.nullish(field.instant),
  }),
  recommendations: v.object({
    ...owned,
    date: field.date,
    kind: v.picklist(["overload", "fakeMorning", "repeatMiss", "ignoredSlot"]),
    targetBlockId: v.nullish(field.id),
    taskId: v.nullish(field.id),
    move: v.object({
      type: v.picklist(["moveTime", "moveDay", "shorten", "drop"]),
      from: slot,
      to: v.nullable(slot),
    }),
    explanation: v.pipe(v.string(), v.maxLength(1000)),
    factors,
    total: v.number(),
    currentFactors: v.nullish(factors),
    currentTotal: v.nullish(v.number()),
    state: v.picklist(["open", "accepted", "dismissed", "expired"]),
    scope: v.nullish(v.picklist(["series", "once"])),
    decidedAt: v.nullish(field.instant),
    before: v.nullish(v.object({ done: field.count, total: field.count })),
  }),
  recaps: v.object({
    ...owned,
    weekStart: field.date,
    plannedMin: field.count,
    doneMin: field.count,
    completionPct: v.pipe(v.number(), v.minValue(0), v.maxValue(100)),
    perDay: listOf(v.looseObject({ date: field.date }), 7),
    topMisses: listOf(field.id, 10),
    missCounts: v.nullish(listOf(field.count, 10)),
    ignoredSlots: listOf(v.string(), 24),
    overloadDays: listOf(field.date, 7),
  }),
};

export const RECORD_KINDS = Object.keys(SCHEMAS);

/** The fields that say when and for how long a series occurs. */
export const SERIES_RULE_FIELDS = Object.keys(seriesRule);

/** The first message for each field that breaks a schema, or null if none does. */
export const errorsIn = (schema, value) => {
  const { issues } = v.safeParse(schema, value, { abortPipeEarly: true });
  if (!issues) return null;
  const errors = {};
  for (const { path, message } of issues) {
    errors[path?.[0].key ?? "record"] ??= message;
  }
  return errors;
};

export const recordErrors = (kind, record) => errorsIn(SCHEMAS[kind], record);

/**
 * Exactly the fields that a client writes. An absent one becomes null, so that
 * a merge-write leaves nothing behind of the version it replaces.
 */
export const writableFields = (kind, record) => ({
  ...Object.fromEntries(
    Object.keys(SCHEMAS[kind].entries).map((key) => [key, record[key] ?? null]),
  ),
  autoAt: record.autoAt ?? 0,
  ...(kind === "blocks" && { endAt: endOf(record) }),
});
