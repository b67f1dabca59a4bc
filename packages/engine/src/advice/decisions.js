import { isLive } from "../records/versions.js";

/** An acceptance that was undone is a deleted record. */
export const isAccepted = (recommendation) =>
  recommendation.state === "accepted" && isLive(recommendation);
