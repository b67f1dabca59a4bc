import { createSlice } from "@reduxjs/toolkit";
import {
  accountClosed,
  accountOpened,
  recapsDropped,
  recordsEdited,
} from "./events.js";

export const queueKey = (kind, id) => `${kind}/${id}`;

const enqueue = (queue, lists) => {
  for (const [kind, records] of Object.entries(lists)) {
    for (const { id } of records)
      queue[queueKey(kind, id)] = { kind, id, refused: false };
  }
  return queue;
};

/** The records whose current version the server has not acknowledged, oldest first. */
const slice = createSlice({
  name: "queue",
  initialState: {},
  reducers: {
    recordsSettled: (queue, { payload: keys }) => {
      for (const key of keys) delete queue[key];
    },
    recordRefused: (queue, { payload: key }) => {
      queue[key].refused = true;
    },
    retryRefused: (queue) => {
      for (const entry of Object.values(queue)) entry.refused = false;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_, { payload }) => enqueue({}, payload.unsent))
      .addCase(accountClosed, () => ({}))
      .addCase(recordsEdited, (queue, { payload }) => enqueue(queue, payload))
      .addCase(recapsDropped, (queue, { payload }) => {
        for (const weekStart of payload)
          delete queue[queueKey("recaps", weekStart)];
      }),
});

export const queue = slice.reducer;
export const { recordsSettled, recordRefused, retryRefused } = slice.actions;
