import { RECORD_KINDS } from "@hourkept/engine";
import { createReducer, isAnyOf, original } from "@reduxjs/toolkit";
import {
  accountClosed,
  accountOpened,
  recapsDropped,
  recordsAdopted,
  recordsEdited,
} from "./events.js";

const NO_RECORDS = Object.fromEntries(
  [...RECORD_KINDS, "entitlements"].map((kind) => [kind, {}]),
);

// Spreading is several times faster than a draft when a pull brings hundreds.
const withRecords = (state, lists) => {
  const next = { ...state };
  for (const [kind, records] of Object.entries(lists)) {
    if (!records.length) continue;
    next[kind] = { ...state[kind] };
    for (const record of records) next[kind][record.id] = record;
  }
  return Object.freeze(next);
};

/** The open account's records, by kind and then by id. */
export const records = createReducer(NO_RECORDS, (builder) =>
  builder
    .addCase(accountOpened, (_, { payload }) =>
      withRecords(NO_RECORDS, payload.records),
    )
    .addCase(accountClosed, () => NO_RECORDS)
    .addCase(recapsDropped, (state, { payload }) => {
      for (const weekStart of payload) delete state.recaps[weekStart];
    })
    .addMatcher(isAnyOf(recordsEdited, recordsAdopted), (state, { payload }) =>
      withRecords(original(state), payload),
    ),
);
