import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Field from "./Field";
import Toggle from "./Toggle";

const SwitchField = ({ label, hint, value, onChange }) => (
  <Row gap="md">
    <Stack grow>
      <Field label={label} hint={hint} />
    </Stack>
    <Toggle label={label} value={value} onChange={onChange} />
  </Row>
);

export default SwitchField;
