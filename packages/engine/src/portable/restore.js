import { dequal } from "dequal/lite";
import { awaitsOutcome } from "../blocks/status.js";
import { indexedById } from "../lists.js";
import { writableFields } from "../records/schemas.js";
import { editedByPerson, isLive, isNewer } from "../records/versions.js";
import { followsSeries, rejoined } from "../recurrence/rules.js";
import { BACKUP_KINDS } from "./backup.js";

const isSetting = (kind) => kind === "users" || kind === "schedules";

/** The record as this account's own, with only the fields that a client may write. */
const adopted = (kind, record, { id, email }) =>
  writableFields(kind, {
    ...record,
    userId: id,
    ...(kind === "users" && { id, email, onboardingDone: true }),
    ...(kind === "schedules" && { id: "current" }),
    ...(isSetting(kind) && { deletedAt: null }),
  });

const contentOf = (kind, record) => {
  const { updatedAt, autoAt, writerId, ...content } = writableFields(
    kind,
    record,
  );
  return content;
};

const overriding = (record, stored, now) => {
  const edit = editedByPerson(
    { ...record, updatedAt: stored.updatedAt },
    {},
    now,
  );
  return followsSeries(record) ? rejoined(edit) : edit;
};

/**
 * What restoring a backup over an account's records would write, as
 * `{kind, record, effect}`. Newer live records are kept, deleted ones come back
 * and nothing is deleted. An account with no history yet also takes another
 * account's settings, which its receipts and advice depend on.
 */
export const restoreSteps = (backup, account, now) => {
  const [user] = account.users;
  const takesSettings =
    backup.users[0].id !== user.id &&
    account.blocks.filter(isLive).every(awaitsOutcome);

  const stepFor = (kind, record, stored) => {
    if (!stored) return { record, effect: isLive(record) ? "added" : "unseen" };
    if (!isLive(record)) return null;
    if (!isLive(stored)) {
      // An occurrence that the app removed comes back with its series.
      if (followsSeries(stored) && followsSeries(record)) return null;
      return { record: overriding(record, stored, now), effect: "revived" };
    }
    if (dequal(contentOf(kind, record), contentOf(kind, stored))) return null;
    if (takesSettings && isSetting(kind)) {
      return { record: overriding(record, stored, now), effect: "updated" };
    }
    return isNewer(record, stored)
      ? { record, effect: "updated" }
      : { effect: "kept" };
  };

  return BACKUP_KINDS.flatMap((kind) => {
    const stored = indexedById(account[kind]);
    return backup[kind].flatMap((saved) => {
      const record = adopted(kind, saved, user);
      const step = stepFor(kind, record, stored.get(record.id));
      return step ? { kind, ...step } : [];
    });
  });
};
