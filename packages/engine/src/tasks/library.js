import { medianOf, sortedBy } from "../lists.js";
import { MIN_BLOCK_MINUTES } from "../records/limits.js";
import { cleanLine, foldText } from "../records/text.js";
import { isLive } from "../records/versions.js";
import { isActive } from "../recurrence/rules.js";

/** Prepares tasks for searching by words, ignoring case and accents. */
export const taskSearch = (tasks) => {
  const entries = sortedBy(
    tasks.map((task) => ({
      task,
      text: foldText(`${task.title} ${task.notes ?? ""}`),
    })),
    (entry) => entry.text,
    (entry) => entry.task.id,
  );
  return (query) => {
    const words = foldText(query).split(" ");
    return entries
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map((entry) => entry.task);
  };
};

/** The active task with this title, in any case. Accents tell words apart here. */
export const taskTitled = (tasks, title) => {
  const wanted = cleanLine(title).toUpperCase();
  return tasks.find(
    (task) => isActive(task) && task.title.toUpperCase() === wanted,
  );
};

/** The active tasks that the person last planned by hand or created. */
export const recentTasks = ({ tasks, blocks }, count) => {
  const usedAt = new Map();
  for (const { taskId, origin, createdAt } of blocks) {
    if (origin === "manual") {
      usedAt.set(taskId, Math.max(usedAt.get(taskId) ?? 0, createdAt));
    }
  }
  return sortedBy(
    tasks.filter(isActive),
    (task) => -(usedAt.get(task.id) ?? task.createdAt),
    (task) => task.id,
  ).slice(0, count);
};

/** The median of a task's last ten recorded lengths, to five minutes, or null. */
export const usualLengthOf = ({ blocks }, taskId) => {
  const timed = blocks.filter(
    (block) => block.taskId === taskId && block.actualMinutes && isLive(block),
  );
  if (!timed.length) return null;
  const latest = sortedBy(
    timed,
    (block) => -block.start,
    (block) => block.id,
  ).slice(0, 10);
  const median = medianOf(latest.map((block) => block.actualMinutes));
  return Math.max(Math.round(median / 5) * 5, MIN_BLOCK_MINUTES);
};
