import { indexedById } from "../lists.js";
import { recordErrors, writableFields } from "../records/schemas.js";
import { dateAt } from "../time/zones.js";

const FORMAT = "hourkept-backup";
const VERSION = 1;
const MAX_BYTES = 50 * 1024 * 1024;
const NOUNS = {
  users: "profile",
  schedules: "work schedule",
  blocks: "block",
  recommendations: "recommendation",
  tasks: "task",
};

/** In the order of upload. Tasks go last, or they would generate blocks mid-restore. */
export const BACKUP_KINDS = Object.keys(NOUNS);

const NOT_A_BACKUP = "That file is not a Hourkept backup.";

const byKind = (listOf) =>
  Object.fromEntries(BACKUP_KINDS.map((kind) => [kind, listOf(kind)]));

const withoutNulls = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== null),
  );

export const backupJson = (records, now) =>
  JSON.stringify({
    format: FORMAT,
    version: VERSION,
    savedAt: now,
    ...byKind((kind) =>
      records[kind].map((record) => withoutNulls(writableFields(kind, record))),
    ),
  });

/** Refuses a file by its size, before it is read. */
export const backupSizeError = (bytes) =>
  bytes > MAX_BYTES ? "That file is over 50 MB, the limit for a backup." : null;

const badFieldsOf = (kind, record) => {
  const errors = recordErrors(kind, record);
  if (errors) return Object.keys(errors);
  const misdated =
    kind === "blocks" &&
    record.timeZone &&
    dateAt(record.start, record.timeZone) !== record.planDate;
  return misdated ? ["planDate"] : [];
};

const damageIn = (backup) => {
  for (const kind of BACKUP_KINDS) {
    const records = backup[kind];
    if (!Array.isArray(records)) return `its ${NOUNS[kind]}s are missing`;
    for (const [index, record] of records.entries()) {
      const [field] = badFieldsOf(kind, record);
      if (field) return `${NOUNS[kind]} ${index + 1} has a bad "${field}"`;
    }
    if (indexedById(records).size < records.length)
      return `it holds one ${NOUNS[kind]} twice`;
  }
  return backup.users.length === 1 && backup.schedules.length <= 1
    ? null
    : "it must hold one profile and one work schedule";
};

/** Checks a whole file, and returns its `{backup}` or an `{error}` that names the cause. */
export const readBackup = (text) => {
  let backup;
  try {
    backup = JSON.parse(text.trim());
  } catch {
    if (!text.trim()) return { error: "That file is empty." };
    const cutOff = text.trim().startsWith("{");
    return {
      error: cutOff
        ? "That file is cut off or damaged, so it can't be read."
        : NOT_A_BACKUP,
    };
  }
  if (backup?.format !== FORMAT) return { error: NOT_A_BACKUP };
  if (backup.version > VERSION) {
    return {
      error:
        "That backup was made by a newer version of Hourkept. Update the app first.",
    };
  }
  const damage =
    backup.version === VERSION ? damageIn(backup) : "its version is missing";
  return damage ? { error: `That backup is damaged: ${damage}.` } : { backup };
};
