import {
  addDays,
  receiptsBetween,
  todayOf,
  weekStartOf,
} from "@hourkept/engine";
import { Card, Hint, Icon, Row, Stack, Text } from "@hourkept/ui";
import { openSheet } from "../../navigation/navigationRef";
import { progressText } from "./recapText";

const WeekCard = ({ plan }) => {
  const monday = weekStartOf(todayOf(plan));
  return (
    <Card onPress={() => openSheet("WeeklyRecap")}>
      <Row>
        <Icon name="bar-chart-outline" size={24} color="accent" />
        <Stack grow gap="none">
          <Text type="label">Weekly recap</Text>
          <Hint>
            {progressText(receiptsBetween(plan, monday, addDays(monday, 6)))}
          </Hint>
        </Stack>
        <Icon name="chevron-forward" size={18} color="second" />
      </Row>
    </Card>
  );
};

export default WeekCard;
