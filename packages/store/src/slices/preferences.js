import { createSlice } from "@reduxjs/toolkit";
import { accountClosed, accountOpened } from "./events.js";

const initialState = {
  declinedZone: null,
  declinedRetiming: null,
  caughtUpAt: 0,
  askedForReminders: false,
  unconfirmedProof: null,
  answeredReminders: [],
};

/** What this phone remembers about the open account, and never syncs. */
const slice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }) => Object.assign(state, payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_, { payload }) => ({
        ...initialState,
        ...payload.preferences,
      }))
      .addCase(accountClosed, () => initialState),
});

export const preferences = slice.reducer;
export const { preferencesChanged } = slice.actions;
