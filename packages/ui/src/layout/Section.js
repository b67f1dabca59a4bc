import Hint from "../text/Hint";
import Text from "../text/Text";
import Stack from "./Stack";

const Section = ({ title, hint, gap = "sm", children }) => (
  <Stack gap={gap}>
    <Stack gap="none">
      <Text type="section" role="heading" aria-level={2}>
        {title}
      </Text>
      {Boolean(hint) && <Hint>{hint}</Hint>}
    </Stack>
    {children}
  </Stack>
);

export default Section;
