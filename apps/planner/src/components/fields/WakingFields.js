import { Row } from "@hourkept/ui";
import TimeField from "./TimeField";

const WakingFields = ({ field }) => (
  <Row wrap top>
    <TimeField share="half" label="Up at" {...field("wakeTime")} />
    <TimeField share="half" label="In bed by" {...field("sleepTime")} />
  </Row>
);

export default WakingFields;
