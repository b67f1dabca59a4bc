import { selectAccount } from "../selectors.js";
import { deviceChanged } from "../slices/device.js";
import { accountClosed, accountOpened } from "../slices/events.js";
import { authChanged } from "../slices/session.js";
import { withTimeout } from "../timing.js";
import { reconcileOccurrences } from "./save.js";
import { checkReminderPermission } from "./reminders.js";

const AUTH_TIMEOUT = 15_000;
const DELETION_TIMEOUT = 120_000;

/** Writes the state to the phone, and reports whether that worked. */
export const saveLocally =
  () =>
  async (dispatch, getState, { localCopy }) => {
    if (getState().session.starting) return;
    const storageFailed = await localCopy.save(getState).then(
      () => false,
      () => true,
    );
    dispatch(deviceChanged({ storageFailed }));
  };

const openAccount =
  (account) =>
  async (dispatch, getState, { localCopy }) => {
    dispatch(
      accountOpened({ account, ...(await localCopy.open(account.uid)) }),
    );
    dispatch(reconcileOccurrences());
  };

/** For a launch, and for each return from the background. */
export const cameToForeground =
  () =>
  (dispatch, getState, { now }) => {
    dispatch(deviceChanged({ now: now(), openedAt: now() }));
    dispatch(reconcileOccurrences());
    dispatch(checkReminderPermission());
  };

/** Opens the last account from the phone alone, with no wait on the network. */
export const launch =
  () =>
  async (dispatch, getState, { localCopy }) => {
    dispatch(cameToForeground());
    try {
      const { account, appearance = "system" } = await localCopy.readDevice();
      dispatch(deviceChanged({ appearance, storageFailed: false }));
      await dispatch(account ? openAccount(account) : accountClosed());
    } catch {
      dispatch(deviceChanged({ storageFailed: true }));
    }
  };

const authenticate =
  (method) =>
  (credentials) =>
  (dispatch, getState, { backend }) => {
    const attempt = async () => {
      const { session } = await backend();
      const account = await session[method](credentials);
      dispatch(authChanged(account.uid));
      // An attempt that timed out can succeed after a later one did.
      if (!selectAccount(getState())) await dispatch(openAccount(account));
    };
    return withTimeout(attempt(), AUTH_TIMEOUT);
  };

export const signIn = authenticate("signIn");
export const signUp = authenticate("signUp");

export const sendResetLink =
  ({ email }) =>
  (dispatch, getState, { backend }) =>
    withTimeout(
      backend().then(({ session }) => session.sendResetLink(email)),
      AUTH_TIMEOUT,
    );

const closeAccount =
  ({ keepUnsent }) =>
  async (dispatch, getState, { localCopy, backend }) => {
    const state = getState();
    if (!selectAccount(state)) return;
    dispatch(accountClosed());
    await Promise.allSettled([
      localCopy.save(() => state),
      localCopy.save(getState),
      localCopy.erase(selectAccount(state).uid, { keepUnsent }),
      backend().then(({ session }) => session.signOut()),
    ]);
  };

/** Unsent edits stay on the phone, for the account's next sign-in. */
export const signOut = () => closeAccount({ keepUnsent: true });

export const forgetDeletedAccount = () => closeAccount({ keepUnsent: false });

export const deleteAccount =
  (password) =>
  async (dispatch, getState, { backend }) => {
    const { session } = await backend();
    await withTimeout(session.confirmPassword(password), AUTH_TIMEOUT);
    await withTimeout(session.deleteAccount(), DELETION_TIMEOUT);
    await dispatch(forgetDeletedAccount());
  };
