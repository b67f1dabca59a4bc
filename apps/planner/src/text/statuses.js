import { awaitsOutcome, isRunning, statusAt } from "@hourkept/engine";

/** The badge for each state that a block can show. */
export const STATUSES = {
  planned: { title: "Planned", icon: "ellipse-outline", tone: "accent" },
  running: { title: "Started", icon: "play", tone: "accent" },
  snoozed: { title: "Snoozed", icon: "alarm-outline", tone: "warning" },
  done: { title: "Done", icon: "checkmark", tone: "success" },
  skipped: {
    title: "Skipped",
    icon: "play-skip-forward-outline",
    tone: "neutral",
  },
  rescheduled: {
    title: "Rescheduled",
    icon: "arrow-redo-outline",
    tone: "neutral",
  },
  missed: { title: "Missed", icon: "close", tone: "danger" },
  notPlaced: {
    title: "Not placed",
    icon: "lock-closed-outline",
    tone: "warning",
  },
};

export const shownStatusOf = (block, now) => {
  if (block.overLimit && awaitsOutcome(block)) return "notPlaced";
  return isRunning(block, now) ? "running" : statusAt(block, now);
};
