/**
 * The platform store. An entry point hands one in; without it the Paywall says
 * that subscriptions are unavailable.
 *
 * @typedef {object} Billing
 * @property {() => Promise<{id: string, priceText: string, period?: string}>} getOffer
 *   `period` is a word such as "month".
 * @property {(buyer: {accountId: string}) => Promise<Purchase>} purchase
 *   Resolves with `plus: false` when the buyer cancels.
 * @property {(buyer: {accountId: string}) => Promise<Purchase>} restore
 *   Resolves with `plus: false` when there is nothing to restore.
 * @property {(listener: (purchase: Purchase) => void) => () => void} onChange
 *   Renewals and cancellations. Returns a function that stops listening.
 */

/**
 * @typedef {object} Purchase
 * @property {boolean} plus
 * @property {number | null} expiresAt
 * @property {string} [proof] Opaque. The server believes only what it verifies from this.
 */

/**
 * Local reminders, at most one for each block.
 *
 * @typedef {object} Notifier
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<Permission>} requestPermission
 * @property {(blockId: string, at: number, title: string) => Promise<void>} schedule
 * @property {(blockId: string) => Promise<void>} cancel
 * @property {() => Promise<{blockId: string, at: number, title: string}[]>} listPending
 * @property {(listener: (response: ReminderResponse) => void) => () => void} onResponse
 *   Includes the response that opened the app, and may deliver one twice.
 */

/** @typedef {"undetermined" | "granted" | "denied" | "unavailable"} Permission */

/** @typedef {{blockId: string, at: number, action: "open" | "done" | "snooze"}} ReminderResponse */

export const REMINDER_SNOOZE_MINUTES = 15;
