import { dateAt } from "@hourkept/engine";
import { selectZone } from "@hourkept/store";
import { Card, Hint, Text } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useTask } from "../../hooks/usePlan";
import { resultText } from "../../text/moves";
import { dateText } from "../../text/times";

/** An accepted move's own receipt. */
const ResultCard = ({ result }) => {
  const zone = useSelector(selectZone);
  const { done, total } = result.since;
  return (
    <Card tone={done * 2 > total ? "success" : "neutral"}>
      <Text type="small">
        {resultText(result, useTask(result.recommendation.taskId), zone)}
      </Text>
      <Hint>
        Accepted {dateText(dateAt(result.recommendation.decidedAt, zone))}
      </Hint>
    </Card>
  );
};

export default ResultCard;
