import * as v from "valibot";
import { errorsIn } from "./schemas.js";
import { cleanLine } from "./text.js";

export const MIN_PASSWORD_LENGTH = 6;

export const cleanEmail = (text) =>
  cleanLine(text.normalize("NFKC")).toLowerCase();

const email = v.pipe(
  v.string(),
  v.nonEmpty("Enter your e-mail address."),
  v.maxLength(254, "An e-mail address has at most 254 characters."),
  v.regex(
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    "Enter an address like name@example.com.",
  ),
);

const FORMS = {
  signIn: v.object({
    email,
    password: v.pipe(v.string(), v.nonEmpty("Enter your password.")),
  }),
  signUp: v.object({
    email,
    password: v.pipe(
      v.string(),
      v.minLength(
        MIN_PASSWORD_LENGTH,
        `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      ),
      v.maxLength(1000, "Use at most 1,000 characters."),
    ),
  }),
  reset: v.object({ email }),
};

export const credentialErrors = (form, values) => errorsIn(FORMS[form], values);
