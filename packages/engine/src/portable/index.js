export * from "./backup.js";
export * from "./csv.js";
export * from "./restore.js";
