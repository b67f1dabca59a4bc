export {
  pushRestOfToday,
  recordActuals,
  setOutcome,
  snoozeBlock,
  startBlock,
} from "./outcomes.js";
export {
  addBlock,
  deleteBlock,
  moveBlock,
  moveToNextDay,
  rescheduleBlock,
  reviseBlock,
} from "./planning.js";
export * from "./profile.js";
export { acceptMoves, dismissMove } from "./recommendations.js";
export { deleteFollowing, moveFollowing, retimeOccurrences } from "./series.js";
export { archiveTask, deleteTask, saveTask } from "./tasks.js";
export { undo } from "./undo.js";
