import { MIN_PASSWORD_LENGTH } from "@hourkept/engine";
import {
  Button,
  Notice,
  Page,
  PasswordField,
  RADIUS,
  SPACE,
  Scroller,
  Stack,
  Text,
  TextField,
} from "@hourkept/ui";
import { useRef } from "react";
import { Image, StyleSheet } from "react-native";
import icon from "../../assets/icon.png";
import { useSignInForm } from "../components/auth/useSignInForm";

const MODES = {
  signIn: {
    line: "Plan your day.\nLearn what you really do.",
    verb: "Sign in",
    others: { signUp: "Create an account", reset: "Forgot your password?" },
  },
  signUp: {
    line: "Five blocks a day are free.",
    verb: "Sign up",
    others: { signIn: "I already have an account" },
  },
  reset: {
    line: "We'll e-mail you a link to set a new password.",
    verb: "Send reset link",
    others: { signIn: "Back to sign-in" },
  },
};

const SignInScreen = () => {
  const { mode, field, busy, resetSentTo, switchTo, handleSubmit } =
    useSignInForm();
  const password = useRef(null);
  const { line, verb, others } = MODES[mode];
  const isReset = mode === "reset";

  return (
    <Page>
      <Scroller centered contentStyle={styles.content}>
        <Stack>
          <Image source={icon} alt="" style={styles.icon} />
          <Text type="display" role="heading" centered>
            Hourkept
          </Text>
          <Text color="second" centered>
            {line}
          </Text>
        </Stack>
        <TextField
          rounded
          label="E-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          returnKeyType={isReset ? "send" : "next"}
          submitBehavior="submit"
          onSubmitEditing={
            isReset ? handleSubmit : () => password.current.focus()
          }
          {...field("email")}
        />
        {!isReset && (
          <PasswordField
            rounded
            ref={password}
            onSubmitEditing={handleSubmit}
            {...(mode === "signUp" && {
              autoComplete: "new-password",
              hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
            })}
            {...field("password")}
          />
        )}
        {Boolean(resetSentTo) && (
          <Notice
            tone="success"
            icon="mail-outline"
            title={`If ${resetSentTo} has an account, a link is on its way.`}
          />
        )}
        <Button title={verb} busy={busy} onPress={handleSubmit} />
        <Stack gap="none">
          {Object.entries(others).map(([other, title]) => (
            <Button
              key={other}
              kind="plain"
              title={title}
              onPress={() => switchTo(other)}
            />
          ))}
        </Stack>
      </Scroller>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    padding: SPACE.lg,
  },
  icon: { width: 64, height: 64, alignSelf: "center", borderRadius: RADIUS.lg },
});

export default SignInScreen;
