import { useState } from "react";
import IconButton from "../buttons/IconButton";
import TextField from "./TextField";

const PasswordField = (props) => {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      {...props}
    >
      <IconButton
        icon={shown ? "eye-off-outline" : "eye-outline"}
        label={shown ? "Hide password" : "Show password"}
        size={20}
        color="second"
        onPress={() => setShown(!shown)}
      />
    </TextField>
  );
};

export default PasswordField;
