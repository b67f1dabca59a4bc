import { isNewer } from "@hourkept/engine";
import { inTurn } from "../timing.js";
import { decode, decodeShard, encode } from "./format.js";
import { UNSENT, shardsOf } from "./shards.js";

const DEVICE_KEY = "hourkept/device";
const INDEX = "index";
const SET_ASIDE = "unreadable";

const prefixOf = (uid) => `hourkept/${uid}/`;

/** The newest copy of each record, and those still to be sent, in lists by kind. */
const gathered = (shards) => {
  const newest = new Map();
  for (const { kind, records, unsentIds } of shards) {
    const unsent = new Set(unsentIds);
    for (const record of records) {
      const key = `${kind}/${record.id}`;
      if (!newest.has(key) || isNewer(record, newest.get(key).record)) {
        newest.set(key, { kind, record, isUnsent: unsent.has(record.id) });
      }
    }
  }
  const lists = { records: {}, unsent: {} };
  for (const { kind, record, isUnsent } of newest.values()) {
    (lists.records[kind] ??= []).push(record);
    if (isUnsent) (lists.unsent[kind] ??= []).push(record);
  }
  return lists;
};

/** The copy of the state in AsyncStorage. Its calls run one at a time. */
export const createLocalCopy = (storage) => {
  const next = inTurn();
  // What storage holds for the open account, by name; null if it is unreadable.
  let stored = new Map();
  const texts = new Map();

  const put = async (key, text) => {
    if (texts.get(key) === text) return;
    await storage.setItem(key, text);
    texts.set(key, text);
  };

  const remove = async (keys) => {
    if (keys.length) await storage.multiRemove(keys);
    for (const key of keys) texts.delete(key);
  };

  const keysUnder = async (prefix) =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  const read = async (key, decodeText) => {
    let text = null;
    try {
      text = await storage.getItem(key);
      texts.set(key, text);
      return { ...decodeText(text), text };
    } catch {
      return { text };
    }
  };

  const open = async (uid) => {
    const prefix = prefixOf(uid);
    const names = (await keysUnder(prefix))
      .map((key) => key.slice(prefix.length))
      .filter((name) => name !== INDEX && name !== SET_ASIDE);
    const [index, ...shards] = await Promise.all([
      read(prefix + INDEX, decode),
      ...names.map((name) => read(prefix + name, decodeShard)),
    ]);
    stored = new Map(
      names.map((name, at) => [name, shards[at].intact ? shards[at] : null]),
    );

    const damaged = shards.find(({ intact }) => !intact);
    // Full storage must not keep the app shut; the next save reports it.
    if (damaged?.text)
      await put(prefix + SET_ASIDE, damaged.text).catch(() => {});
    // With its cursors forgotten, the phone pulls again whatever it lost. It
    // may miss corrections to older months that way, so their recaps go too.
    const whole = !damaged && index.shards?.every((name) => stored.has(name));
    return {
      ...gathered(
        shards.filter(
          ({ records, kind }) => records && (whole || kind !== "recaps"),
        ),
      ),
      progress: whole ? index.progress : {},
      preferences: index.preferences,
    };
  };

  // Only Android writes several keys atomically, so the order is the guarantee:
  // unsent edits, other records, the cursors that vouch for them, then removals.
  const saveAccount = async (state) => {
    const prefix = prefixOf(state.session.account.uid);
    const { shards, wholeFrom } = shardsOf(state, stored);
    for (const shard of shards) {
      await put(prefix + shard.name, shard.text);
      stored.set(shard.name, shard);
    }
    const names = shards.map(({ name }) => name);
    const { cursors, firstDate } = state.progress;
    await put(
      prefix + INDEX,
      encode({
        shards: names.filter((name) => !name.startsWith(UNSENT)).sort(),
        progress: { cursors, wholeFrom, firstDate },
        preferences: state.preferences,
      }),
    );
    const stale = [...stored.keys()].filter((name) => !names.includes(name));
    await remove(stale.map((name) => prefix + name));
    for (const name of stale) stored.delete(name);
  };

  const save = async (state) => {
    const { account } = state.session;
    await put(
      DEVICE_KEY,
      encode({ account, appearance: state.device.appearance }),
    );
    if (account) await saveAccount(state);
  };

  const erase = async (uid, { keepUnsent }) => {
    const keys = await keysUnder(prefixOf(uid));
    const isUnsent = (key) => key.startsWith(prefixOf(uid) + UNSENT);
    await remove(keys.filter((key) => !(keepUnsent && isUnsent(key))));
  };

  return {
    readDevice: () => read(DEVICE_KEY, decode),
    open: (uid) => next(() => open(uid)),
    save: (getState) => next(() => save(getState())),
    erase: (uid, options) => next(() => erase(uid, options)),
  };
};
