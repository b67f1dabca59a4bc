import { RECORD_KINDS, recordErrors } from "@hourkept/engine";

const VERSION = 1;

export const encode = (fields) =>
  JSON.stringify({ version: VERSION, ...fields });

/** Throws unless the text is a stored value of a version that this app reads. */
export const decode = (text) => {
  const { version, ...fields } = JSON.parse(text);
  if (version !== VERSION)
    throw new Error(`Unknown storage version ${version}`);
  return fields;
};

/** Field names are stored once for the whole shard, which halves its size. */
export const encodeShard = ({ kind, records, unsentIds }) => {
  const names = new Set();
  for (const record of records) {
    for (const name in record) if (record[name] !== null) names.add(name);
  }
  const fields = [...names];
  const rows = records.map((record) => fields.map((name) => record[name]));
  return encode({ kind, unsentIds, fields, rows });
};

const isReadable = (kind, record) =>
  RECORD_KINDS.includes(kind)
    ? !recordErrors(kind, record)
    : kind === "entitlements";

/** A shard's readable records. It is not `intact` if any had to be left out. */
export const decodeShard = (text) => {
  const { kind, unsentIds, fields, rows } = decode(text);
  const records = rows
    .map((row) => {
      const record = {};
      fields.forEach((name, column) => {
        if (row?.[column] != null) record[name] = row[column];
      });
      return record;
    })
    .filter((record) => isReadable(kind, record));
  return {
    kind,
    records,
    unsentIds: [...unsentIds],
    intact: records.length === rows.length,
  };
};
