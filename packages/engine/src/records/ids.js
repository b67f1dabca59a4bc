import { v5 } from "uuid";

// Stored ids depend on this value, so it can never change.
const NAMESPACE = "6f1d0c52-8a4e-4b7b-9c35-2e7a41d9b0f3";

/** A name-based uuid: two devices that make the same thing give it one id. */
export const derivedId = (...parts) => v5(parts.join("/"), NAMESPACE);
