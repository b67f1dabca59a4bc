import { selectAccount } from "../selectors.js";
import { deviceChanged } from "../slices/device.js";
import { authChanged } from "../slices/session.js";
import { delayed, observe } from "../timing.js";
import { startPuller } from "./puller.js";
import { startSender } from "./sender.js";

const PATIENCE = 5000;

/**
 * Syncs one account. Firestore gets no online event on a phone and backs off for
 * up to 90 s, so the link is made afresh when the network returns, when the app
 * comes forward, and a few seconds after the server is lost.
 */
const startLink = (store, server, uid) => {
  const remote = server.recordsOf(uid);
  const setLink = (link) => store.dispatch(deviceChanged({ link }));
  let stopPuller = null;
  let attempt = 0;

  const slow = delayed(() => setLink("lost"), PATIENCE);
  const retry = delayed(() => reconnect(), PATIENCE);
  const cancelTimers = () => {
    slow.cancel();
    retry.cancel();
  };

  const connect = () => {
    slow.request();
    stopPuller = startPuller(store, remote, {
      onLive: () => {
        cancelTimers();
        setLink("live");
      },
      onLost: () => {
        setLink("lost");
        retry.request();
      },
    });
  };

  const disconnect = () => {
    attempt += 1;
    cancelTimers();
    stopPuller?.();
    stopPuller = null;
  };

  const reconnect = async () => {
    disconnect();
    const { online, link } = store.getState().device;
    if (!online) return setLink("lost");
    if (link === "live") setLink("connecting");
    const thisAttempt = attempt;
    await server.resetConnection();
    if (attempt === thisAttempt) connect();
  };

  setLink("connecting");
  const stopSender = startSender(store, remote);
  const stopObserving = observe(
    store,
    ({ device }) => [device.online, device.openedAt],
    reconnect,
  );
  connect();

  return () => {
    stopObserving();
    disconnect();
    stopSender();
    setLink("connecting");
  };
};

/** Keeps a link up while the open account is the one that is signed in. */
export const watchSession = (store, { backend }) => {
  let server = null;
  let stopLink = null;
  let stopAuth = null;

  const syncedUid = (state) => {
    const uid = selectAccount(state)?.uid;
    return server && uid === state.session.authUid ? uid : undefined;
  };

  const relink = () => {
    stopLink?.();
    const uid = syncedUid(store.getState());
    stopLink = uid ? startLink(store, server, uid) : null;
  };

  // On a dead network, Auth can take a minute over its first answer.
  const silence = delayed(
    () => store.dispatch(deviceChanged({ link: "lost" })),
    PATIENCE,
  );

  const listen = async () => {
    silence.request();
    server = await backend();
    stopAuth = server.session.onChange((uid) => {
      silence.cancel();
      store.dispatch(authChanged(uid));
    });
  };

  const stops = [
    observe(store, (state) => [state.session.starting], listen),
    observe(store, (state) => [syncedUid(state)], relink),
  ];
  return () => {
    for (const stop of [...stops, silence.cancel, stopAuth, stopLink]) stop?.();
  };
};
