import { lengthText } from "@hourkept/engine";
import { selectTasksById } from "@hourkept/store";
import { BarChart, Card, Hint, ListRow, Section, Text } from "@hourkept/ui";
import { useSelector } from "react-redux";
import {
  SHORT_WEEKDAYS,
  WEEKDAYS,
  clockText,
  dateText,
} from "../../text/times";
import { countOf, percentText, titleOf } from "../../text/words";
import { changeText, progressText } from "./recapText";

const RecapDetails = ({ recap, before }) => {
  const tasks = useSelector(selectTasksById);
  const { perDay, topMisses, missCounts, ignoredSlots, overloadDays } = recap;
  const change = changeText(recap, before);
  return (
    <>
      <Card>
        <Text type="smallLabel" color="second">
          Completion
        </Text>
        <Text type="display">{percentText(recap.completionPct)}</Text>
        <Text>{progressText(perDay)}</Text>
        {change && <Hint>{change}</Hint>}
      </Card>
      <Section
        title="Minutes done"
        hint={`${lengthText(recap.doneMin)} of ${lengthText(recap.plannedMin)}. Outlines show the plan.`}
      >
        <BarChart
          bars={perDay.map(({ doneMin, plannedMin, away }, weekday) => ({
            label: SHORT_WEEKDAYS[weekday],
            note: away ? "Away" : doneMin,
            value: doneMin,
            outOf: plannedMin,
          }))}
          description={perDay
            .map(
              ({ doneMin, plannedMin, away }, weekday) =>
                `${WEEKDAYS[weekday]}: ${away ? "away" : `${doneMin} of ${plannedMin} minutes`}`,
            )
            .join(". ")}
        />
      </Section>
      <Section
        title="Most missed"
        gap="none"
        hint={!topMisses.length && "Nothing was missed or skipped."}
      >
        {topMisses.map((taskId, rank) => (
          <ListRow key={taskId} title={titleOf(tasks[taskId])}>
            <Hint>{countOf(missCounts[rank], "time")}</Hint>
          </ListRow>
        ))}
      </Section>
      <Section
        title="Ignored hours"
        hint={
          ignoredSlots.length
            ? `${ignoredSlots.map(clockText).join(", ")}: under 30% done over four weeks.`
            : "None over four weeks."
        }
      />
      <Section
        title="Overloaded days"
        hint={overloadDays.map((date) => dateText(date)).join(", ") || "None."}
      />
    </>
  );
};

export default RecapDetails;
