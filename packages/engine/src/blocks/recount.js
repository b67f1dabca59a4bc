import { sortedBy } from "../lists.js";
import { FREE_BLOCKS_PER_DAY } from "../records/limits.js";
import { isCounted, isPlaced } from "./status.js";

// A block made under Plus keeps its place, and hands it on when it is
// rescheduled within the day.
const holdsPlusPlace = (block, others, plusEndedAt) => {
  if (block.storedAt < plusEndedAt) return !block.overLimit;
  const rest = others.filter((other) => other !== block);
  const source = rest.find(
    (other) => !isCounted(other) && other.rescheduledToId === block.id,
  );
  return Boolean(source) && holdsPlusPlace(source, rest, plusEndedAt);
};

/**
 * The server's recount of one free day: the blocks whose `overLimit` must flip.
 * Each block carries `storedAt`, the server's own time for its first write, and
 * the one that has just joined the day carries `arrivedAt`. Only that one can be
 * flagged, and only behind five others, so triggers may repeat in any order.
 */
export const recountDay = (blocks, plusEndedAt = 0) => {
  const queue = sortedBy(
    blocks.filter(isCounted),
    (block) => block.arrivedAt ?? block.storedAt,
    (block) => block.id,
  );
  const placed = queue.filter(isPlaced);
  const room = FREE_BLOCKS_PER_DAY - placed.length;
  if (room >= 0) return queue.filter((block) => block.overLimit).slice(0, room);
  return placed
    .slice(FREE_BLOCKS_PER_DAY)
    .filter(
      (block) => block.arrivedAt && !holdsPlusPlace(block, blocks, plusEndedAt),
    );
};
