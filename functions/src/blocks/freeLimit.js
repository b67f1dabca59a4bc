import { endOf, hasPlus, isCounted, recountDay } from "@hourkept/engine";
import { blocksOf, entitlementOf, synced } from "../documents.js";

/** The missed check takes `endAt` off a block that is not placed, so this puts it back. */
export const placedAgain = (block) =>
  synced({ overLimit: false, endAt: endOf(block) });

const countedDateOf = (snapshot) =>
  snapshot.exists && isCounted(snapshot.data())
    ? snapshot.get("planDate")
    : null;

/** When Plus ran out or was taken away; 0 if the account never had it. */
const endOfPlus = (entitlement) => {
  const { plus, expiresAt } = entitlement.data() ?? {};
  return Math.max(
    entitlement.updateTime?.toMillis() ?? 0,
    plus ? expiresAt : 0,
  );
};

/** The blocks whose flag must flip, going by what `read` returns. */
const flipsOn = async ({ db, now }, read, { uid, date, arrival }) => {
  const entitlement = await read(entitlementOf(db, uid));
  if (hasPlus(entitlement.data(), now)) {
    const flagged =
      arrival?.get("overLimit") &&
      (await read(blocksOf(db, uid).doc(arrival.id)));
    return flagged?.exists
      ? [{ ...flagged.data(), id: flagged.id, overLimit: true }]
      : [];
  }
  const day = await read(blocksOf(db, uid).where("planDate", "==", date));
  const blocks = day.docs.map((block) => ({
    ...block.data(),
    id: block.id,
    storedAt: block.createTime.toMillis(),
    ...(block.id === arrival?.id && {
      arrivedAt: arrival.updateTime.toMillis(),
    }),
  }));
  return recountDay(blocks, endOfPlus(entitlement));
};

const recount = async (context, day) => {
  // Nearly every day is within its limit, and that takes no lock to find out.
  if (!(await flipsOn(context, (source) => source.get(), day)).length) return;
  await context.db.runTransaction(async (transaction) => {
    for (const block of await flipsOn(
      context,
      (source) => transaction.get(source),
      day,
    )) {
      transaction.update(
        blocksOf(context.db, day.uid).doc(block.id),
        block.overLimit ? placedAgain(block) : synced({ overLimit: true }),
      );
    }
  });
};

/**
 * A trigger runs after the write and cannot refuse it. So this recounts the day
 * that a block left and the day that it joined, and flags an arrival that went over.
 */
export const enforceFreeLimit = async (
  context,
  { params: { uid }, data: { before, after } },
) => {
  const [left, joined] = [before, after].map(countedDateOf);
  // Only deleting the account removes documents.
  if (left === joined || !after.exists) return;
  if (left) await recount(context, { uid, date: left });
  if (joined) await recount(context, { uid, date: joined, arrival: after });
};
