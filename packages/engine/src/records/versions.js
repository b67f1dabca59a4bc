/** Stamps a person's edit so that it beats its source version on any clock. */
export const editedByPerson = (record, patch, now) => ({
  ...record,
  ...patch,
  updatedAt: Math.max(now, (record.updatedAt ?? 0) + 1),
  autoAt: record.autoAt ?? 0,
});

/** Stamps an automatic write, which loses to any edit by a person. */
export const editedByApp = (record, patch, now) => ({
  ...record,
  ...patch,
  updatedAt: record.updatedAt ?? 0,
  autoAt: Math.max(now, (record.autoAt ?? 0) + 1),
});

/** Whether version `a` of a record beats version `b`. */
export const isNewer = (a, b) => {
  const lead =
    (a.updatedAt ?? 0) - (b.updatedAt ?? 0) ||
    (a.autoAt ?? 0) - (b.autoAt ?? 0);
  return lead ? lead > 0 : (a.writerId ?? "") > (b.writerId ?? "");
};

export const isLive = (record) => !record.deletedAt;
