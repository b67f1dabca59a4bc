import { createSlice } from "@reduxjs/toolkit";

/** The phone itself: its clock, connection, storage and permission. */
const slice = createSlice({
  name: "device",
  initialState: {
    now: 0,
    openedAt: 0,
    appearance: "system",
    online: true,
    // The connection to the server: "connecting", "live" or "lost".
    link: "connecting",
    stalled: false,
    storageFailed: false,
    reminderPermission: null,
    remindersFailed: false,
  },
  reducers: {
    deviceChanged: (state, { payload }) => Object.assign(state, payload),
  },
});

export const device = slice.reducer;
export const { deviceChanged } = slice.actions;
