import { isNewer, writableFields } from "@hourkept/engine";

// The rules may look up 20 documents for one batch, and look up one for each write.
export const BATCH_SIZE = 20;

const failed = ({ reason = "unknown" }) => ({ reason });

// The rules refuse an older version, so a refusal usually means that the server has a newer one.
const sendRecord = async (remote, kind, record) => {
  try {
    await remote.write(kind, writableFields(kind, record));
    return {};
  } catch (error) {
    const theirs =
      error.reason === "refused" && (await remote.read(kind, record.id));
    if (!theirs || isNewer(record, theirs)) throw error;
    return { theirs };
  }
};

/**
 * Writes up to a batch of records, and answers for each: `{}` if it was stored,
 * `{theirs}` if the server's version is newer, or the `{reason}` that it failed.
 */
export const sendBatch = async (remote, kind, records) => {
  const oneByOne = () =>
    Promise.all(
      records.map((record) => sendRecord(remote, kind, record).catch(failed)),
    );
  if (records.length === 1) return oneByOne();
  try {
    await remote.writeBatch(
      kind,
      records.map((record) => writableFields(kind, record)),
    );
    return records.map(() => ({}));
  } catch (error) {
    // One refused record refuses its whole batch.
    return error.reason === "refused"
      ? oneByOne()
      : records.map(() => failed(error));
  }
};
