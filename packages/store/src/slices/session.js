import { createSlice } from "@reduxjs/toolkit";
import { accountClosed, accountOpened } from "./events.js";

/**
 * `account` is whose data is open, from our own cache. `authUid` is who Firebase
 * says is signed in: undefined until it answers, which can take a minute offline.
 */
const slice = createSlice({
  name: "session",
  initialState: { starting: true, account: null, authUid: undefined },
  reducers: {
    authChanged: (state, { payload: uid }) => {
      state.authUid = uid;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(accountOpened, (state, { payload }) => {
        state.starting = false;
        state.account = payload.account;
      })
      .addCase(accountClosed, (state) => {
        state.starting = false;
        state.account = null;
      }),
});

export const session = slice.reducer;
export const { authChanged } = slice.actions;
