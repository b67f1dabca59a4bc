export * from "./actions.js";
export * from "./history.js";
export * from "./random.js";
export * from "./records.js";
