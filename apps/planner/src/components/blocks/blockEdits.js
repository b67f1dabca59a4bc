import { lengthText } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { countOf } from "../../text/words";

// Edits that several screens make, each as the operation and its toast.

export const outcomeEdit = (blocks, status, reason) => [
  operations.setOutcome({ blocks, status, reason }),
  blocks.length === 1
    ? `Marked ${status}`
    : `${countOf(blocks.length, "block")} marked ${status}`,
];

export const snoozeEdit = (block, minutes) => [
  operations.snoozeBlock({ block, minutes }),
  `Snoozed for ${lengthText(minutes)}`,
];
