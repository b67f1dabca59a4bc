import { lengthText } from "@hourkept/engine";
import { selectToday } from "@hourkept/store";
import { Card, Hint, Text } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { dayText } from "../../text/times";
import { countOf } from "../../text/words";
import PatternMoves from "./PatternMoves";

/** All of the coming week's overloaded days, on one card. */
const OverloadCard = ({ patterns, moves }) => {
  const today = useSelector(selectToday);
  const overUsual = patterns.filter(({ outOfTime }) => !outOfTime);
  return (
    <Card tone="warning">
      <Text type="label">
        {countOf(patterns.length, "overloaded day")} ahead
      </Text>
      {patterns
        .filter(({ outOfTime }) => outOfTime)
        .map(({ date, planned, available }) => (
          <Hint key={date}>
            {`${dayText(date, today)} plans ${lengthText(planned)} in ${lengthText(available)} of free time.`}
          </Hint>
        ))}
      {overUsual.length > 0 && (
        <Hint>
          {`You usually finish ${lengthText(overUsual[0].usual)} a day. These plan well over that: ${overUsual
            .map(({ date }) => dayText(date, today))
            .join(", ")}.`}
        </Hint>
      )}
      <PatternMoves moves={moves} />
    </Card>
  );
};

export default OverloadCard;
