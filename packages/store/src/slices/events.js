import { createAction } from "@reduxjs/toolkit";

// Actions that more than one slice answers.

/** `{account, records, unsent, progress, preferences}` */
export const accountOpened = createAction("accountOpened");

export const accountClosed = createAction("accountClosed");

/** Lists of records by kind, changed here and to be sent. */
export const recordsEdited = createAction("recordsEdited");

/** Lists of records by kind, as the server has them. */
export const recordsAdopted = createAction("recordsAdopted");

/** A list of week starts. */
export const recapsDropped = createAction("recapsDropped");
