import { isNewer, writableFields } from "@hourkept/engine";

/**
 * Writes one record. The rules refuse an older version, so a refusal usually means
 * that the server has a newer one, which is then returned. Any other refusal is thrown.
 */
export const sendRecord = async (remote, kind, record) => {
  try {
    await remote.write(kind, writableFields(kind, record));
    return null;
  } catch (error) {
    const theirs =
      error.reason === "refused" && (await remote.read(kind, record.id));
    if (!theirs || isNewer(record, theirs)) throw error;
    return theirs;
  }
};
