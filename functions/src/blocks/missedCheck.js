import { MISSED_AFTER, editedByApp, isOverdue } from "@hourkept/engine";
import { synced, updateUnchanged } from "../documents.js";

const PAGE_SIZE = 500;

/**
 * Stores "missed" on every overdue block. It reads only open blocks that have
 * ended, so its cost follows those and not the number of users.
 */
export const markMissedBlocks = async ({ db, now }, pageSize = PAGE_SIZE) => {
  const ended = db
    .collectionGroup("blocks")
    .where("deletedAt", "==", null)
    .where("status", "in", ["planned", "snoozed"])
    .where("endAt", "<=", now - MISSED_AFTER)
    .orderBy("endAt")
    .limit(pageSize);

  // A block that is not placed never becomes missed. Without `endAt` it drops out
  // of this query, which would otherwise read it on every run.
  const fieldsFor = (block) =>
    block.overLimit
      ? { endAt: null }
      : synced({
          status: "missed",
          autoAt: editedByApp(block, {}, now).autoAt,
        });

  let page = null;
  do {
    page = (await (page ? ended.startAfter(page.at(-1)) : ended).get()).docs;
    const due = page.filter(
      (block) => block.get("overLimit") || isOverdue(block.data(), now),
    );
    await updateUnchanged(db, due, fieldsFor);
  } while (page.length === pageSize);
};
