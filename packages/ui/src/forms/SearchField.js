import IconButton from "../buttons/IconButton";
import TextField from "./TextField";

const SearchField = ({ label, value, onChange }) => (
  <TextField
    icon="search"
    label={label}
    placeholder={label}
    value={value}
    onChange={onChange}
    autoCorrect={false}
    returnKeyType="search"
  >
    {value !== "" && (
      <IconButton
        icon="close-circle"
        label="Clear"
        size={20}
        color="second"
        onPress={() => onChange("")}
      />
    )}
  </TextField>
);

export default SearchField;
