// Production and the emulator name a wrong password differently.
const REASONS = {
  "invalid-credential": "wrongPassword",
  "wrong-password": "wrongPassword",
  "user-not-found": "wrongPassword",
  "email-already-in-use": "emailTaken",
  "invalid-email": "badEmail",
  "weak-password": "weakPassword",
  "password-does-not-meet-requirements": "weakPassword",
  "too-many-requests": "tooManyTries",
  "user-disabled": "accountDisabled",
  "network-request-failed": "offline",
  unavailable: "offline",
  "permission-denied": "refused",
  "invalid-argument": "refused",
};

/** Wraps a Firebase call, so that its errors carry a `reason` in the app's terms. */
export const explained =
  (call) =>
  async (...args) => {
    try {
      return await call(...args);
    } catch (error) {
      error.reason = REASONS[error.code?.split("/").pop()] ?? "unknown";
      throw error;
    }
  };
