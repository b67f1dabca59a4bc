const MESSAGES = {
  wrongPassword: "That e-mail address and password don't match.",
  emailTaken: "That address already has an account. Sign in instead.",
  badEmail: "Enter an address like name@example.com.",
  weakPassword: "Choose a longer or less common password.",
  tooManyTries: "Too many tries. Wait a few minutes, then try again.",
  accountDisabled: "This account has been disabled.",
  offline: "Hourkept can't be reached. Check your connection and try again.",
  timeout: "This is taking too long. Check your connection and try again.",
  storeSilent:
    "The store is taking too long. Try again; if a payment did go through, Plus starts by itself.",
  noBilling: "Subscriptions are unavailable in this build.",
};

/** What to tell a person about a failure. Its code never reaches the screen. */
export const problemText = (
  { reason },
  otherwise = "Something went wrong. Please try again.",
) => MESSAGES[reason] ?? otherwise;
