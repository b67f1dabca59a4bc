export const sandboxProof = ({ accountId, plus, expiresAt }) =>
  ["sandbox", accountId, plus, expiresAt].join(":");

/** Believes any sandbox proof that names the caller's account. */
export const fakeVerifier = {
  verify: async ({ uid, proof }) => {
    const [issuer, accountId, plus, expiresAt] = proof.split(":");
    if (issuer !== "sandbox" || accountId !== uid) return null;
    return { plus: plus === "true", expiresAt: Number(expiresAt) || null };
  },
};
