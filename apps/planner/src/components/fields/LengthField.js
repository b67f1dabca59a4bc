import { lengthText, wholeNumberFrom } from "@hourkept/engine";
import { Chip, ChipRow, Stack, TextField } from "@hourkept/ui";

const COMMON_LENGTHS = [15, 30, 45, 60, 90, 120];

/** Minutes as typed text, with chips for common lengths and for the task's `usual` one. */
const LengthField = ({ label = "Length in minutes", usual, ...field }) => {
  const minutes = wholeNumberFrom(field.value);
  const lengths = new Set(usual ? [usual, ...COMMON_LENGTHS] : COMMON_LENGTHS);
  return (
    <Stack gap="none">
      <TextField
        label={label}
        inputMode="numeric"
        selectTextOnFocus
        {...field}
      />
      <ChipRow oneLine>
        {[...lengths].map((length) => (
          <Chip
            key={length}
            title={
              length === usual
                ? `Usually takes ${lengthText(length)}`
                : lengthText(length)
            }
            on={length === minutes}
            onPress={() => field.onChange(String(length))}
          />
        ))}
      </ChipRow>
    </Stack>
  );
};

export default LengthField;
