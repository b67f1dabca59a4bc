import { cleanEmail, credentialErrors } from "@hourkept/engine";
import { sendResetLink, signIn, signUp } from "@hourkept/store";
import { useDispatch } from "react-redux";
import { useFields } from "../../hooks/useFields";
import { useJob } from "../../hooks/useJob";
import { problemText } from "../../text/problems";

const REQUESTS = { signIn, signUp, reset: sendResetLink };
const ABOUT_THE_ADDRESS = new Set([
  "emailTaken",
  "badEmail",
  "accountDisabled",
]);

/** The form behind signing in, signing up and asking for a reset link: `mode` says which. */
export const useSignInForm = () => {
  const dispatch = useDispatch();
  const { values, change, field, setErrors } = useFields({
    mode: "signIn",
    email: "",
    password: "",
  });
  const { running, result, run, giveUp } = useJob();
  const { mode, password } = values;

  const send = async (credentials) => {
    try {
      await dispatch(REQUESTS[mode](credentials));
      return credentials.email;
    } catch (error) {
      const under =
        mode === "reset" || ABOUT_THE_ADDRESS.has(error.reason)
          ? "email"
          : "password";
      setErrors({ [under]: problemText(error) });
      return null;
    }
  };

  return {
    mode,
    field,
    busy: Boolean(running),
    resetSentTo: mode === "reset" && result,
    switchTo: (next) => {
      giveUp();
      change({ mode: next });
    },
    handleSubmit: () => {
      const credentials = { email: cleanEmail(values.email), password };
      const errors = credentialErrors(mode, credentials);
      setErrors(errors ?? {});
      if (!errors) run(mode, () => send(credentials));
    },
  };
};
