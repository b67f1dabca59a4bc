import { isLive } from "@hourkept/engine";
import { createSlice } from "@reduxjs/toolkit";
import { accountClosed, accountOpened } from "./events.js";

const initialState = {
  // Whether we know the profile, or know from the server that there is none.
  profileKnown: false,
  cursors: {},
  // Every month from this one on is whole. Null until the first pull.
  wholeFrom: null,
  // Earlier months that were asked for: "loading", "whole" or "failed".
  months: {},
  firstDate: null,
};

/** How much of the account has been pulled. */
const slice = createSlice({
  name: "progress",
  initialState,
  reducers: {
    cursorMoved: (state, { payload: { kind, cursor } }) => {
      state.cursors[kind] = Math.max(cursor, state.cursors[kind] ?? 0);
    },
    recentMonthsPulled: (state, { payload: month }) => {
      state.wholeFrom = month;
    },
    profileChecked: (state) => {
      state.profileKnown = true;
    },
    monthChanged: (state, { payload: { month, status } }) => {
      state.months[month] = status;
    },
    blocksSeen: (state, { payload: blocks }) => {
      const dates = blocks.filter(isLive).map((block) => block.planDate);
      state.firstDate =
        [state.firstDate, ...dates].filter(Boolean).sort()[0] ?? null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (_, { payload }) => ({
        ...initialState,
        ...payload.progress,
        profileKnown: Boolean(payload.records.users?.length),
      }))
      .addCase(accountClosed, () => initialState),
});

export const progress = slice.reducer;
export const {
  cursorMoved,
  recentMonthsPulled,
  profileChecked,
  monthChanged,
  blocksSeen,
} = slice.actions;
