import { DAY, HOUR, isLive, writableFields } from "@hourkept/engine";
import { randomAction } from "@hourkept/engine/testing";
import { cameToForeground, saveLocally } from "@hourkept/store";

export const SYNCED_KINDS = [
  "users",
  "schedules",
  "tasks",
  "blocks",
  "recommendations",
];

const CLOCK_ERRORS = [0, 0, -HOUR, 5 * HOUR, -2 * DAY, 365 * DAY];

/**
 * Drives devices through random edits, outages, restarts and wrong clocks, then
 * puts them right. Returns the latest edit that a person made to each record.
 */
export const liveRandomHistory = async (
  devices,
  random,
  { steps, afterStep },
) => {
  const latestEdits = new Map();
  const undos = new Map();

  const makeEdit = (device) => {
    const result = device.edit(
      ...randomAction(random, device.plan(), undos.get(device)),
    );
    undos.set(device, result.undo);
    for (const { kind, after } of result.undo?.steps ?? []) {
      const key = `${kind}/${after.id}`;
      const rivals = latestEdits.get(key)?.versions ?? [];
      const lead = after.updatedAt - (rivals[0]?.updatedAt ?? 0);
      if (lead >= 0)
        latestEdits.set(key, {
          kind,
          versions: lead ? [after] : [...rivals, after],
        });
    }
  };
  const restart = async (device) => {
    await device.dispatch(saveLocally());
    undos.delete(device);
    device.restart();
    await device.until((state) => state.session.account);
  };
  const setClock = (device, error = random.oneOf(CLOCK_ERRORS)) => {
    device.clockError = error;
    device.dispatch(cameToForeground());
  };
  const flipNetwork = (device) => device.setOnline(!device.network.up);

  for (let step = 0; step < steps; step += 1) {
    const act = random.chance(0.7)
      ? makeEdit
      : random.oneOf([flipNetwork, flipNetwork, restart, setClock]);
    await act(random.oneOf(devices));
    await afterStep();
  }
  for (const device of devices) {
    setClock(device, 0);
    device.setOnline(true);
  }
  return [...latestEdits.values()];
};

const textOf = (kind, record) =>
  JSON.stringify(writableFields(kind, record), (key, value) =>
    value?.constructor?.name === "Object"
      ? Object.fromEntries(Object.entries(value).sort())
      : value,
  );

/** The records on which a device and the server differ. `stored` holds the server's lists by kind. */
export const differences = (device, stored) =>
  SYNCED_KINDS.flatMap((kind) => {
    const [ours, theirs] = [
      Object.values(device.state().records[kind]),
      stored[kind],
    ].map((records) => new Set(records.map((record) => textOf(kind, record))));
    return [...ours, ...theirs].filter(
      (text) => ours.has(text) !== theirs.has(text),
    );
  });

/**
 * The latest edits that the server does not hold. The app may since have marked a
 * block missed, or rewritten one that the edit handed back to its series.
 */
export const lostEdits = (latestEdits, stored) =>
  latestEdits.filter(({ kind, versions }) => {
    const kept = stored[kind].find(({ id }) => id === versions[0].id);
    const survives = (edit) => {
      if (kept?.updatedAt !== edit.updatedAt) return false;
      if (edit.rejoinedAt === edit.updatedAt) return true;
      const marked =
        kept.status === "missed" &&
        isLive(edit) &&
        ["planned", "snoozed"].includes(edit.status);
      const expected = {
        ...edit,
        autoAt: kept.autoAt,
        writerId: kept.writerId,
        ...(marked && { status: "missed" }),
      };
      return textOf(kind, expected) === textOf(kind, kept);
    };
    return !versions.some(survives);
  });
