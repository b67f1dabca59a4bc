import { selectZone } from "@hourkept/store";
import { Card, Text } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useTask } from "../../hooks/usePlan";
import { resultText } from "../../text/moves";

/** An accepted move's own receipt. */
const ResultCard = ({ result }) => {
  const { done, total } = result.since;
  return (
    <Card tone={done * 2 > total ? "success" : "neutral"}>
      <Text type="small">
        {resultText(
          result,
          useTask(result.recommendation.taskId),
          useSelector(selectZone),
        )}
      </Text>
    </Card>
  );
};

export default ResultCard;
