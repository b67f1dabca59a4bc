import { useState } from "react";
import { TextInput, View } from "react-native";
import Icon from "../text/Icon";
import { useLook } from "../theme/look";
import Field from "./Field";
import { useInputStyles } from "./inputStyles";

/** With an `icon`, the label is read out but not drawn. Children sit at the box's end. */
const TextField = ({
  label,
  hint,
  error,
  icon,
  rounded,
  onChange,
  children,
  ...input
}) => {
  const styles = useInputStyles();
  const { colors } = useLook();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={!icon && label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          icon && styles.afterIcon,
          rounded && styles.rounded,
          focused && styles.active,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="second" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.second}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
        {children}
      </View>
    </Field>
  );
};

export default TextField;
