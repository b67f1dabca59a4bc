import { restOfToday, shiftOn } from "@hourkept/engine";
import { Chip, ChipRow } from "@hourkept/ui";
import { useLaggingAdvice } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { shortClockText } from "../../text/times";
import { movesOn } from "../advice/movesOn";

const DayActions = ({ plan, date, today }) => {
  const moves = movesOn(useLaggingAdvice(), date);
  const shift = shiftOn(plan.workSchedule, date);
  const hours = shift
    ? `Work ${shortClockText(shift.start)}–${shortClockText(shift.end)}`
    : "Day off";
  return (
    <ChipRow oneLine>
      {date === today && restOfToday(plan).movable.length > 0 && (
        <Chip
          icon="time-outline"
          title="Running late"
          onPress={() => openSheet("RunningLate")}
        />
      )}
      {moves.length > 0 && (
        <Chip
          icon="color-wand-outline"
          title="Fix my day"
          onPress={() => openSheet("FixMyDay", { date })}
        />
      )}
      <Chip
        icon="briefcase-outline"
        title={hours}
        label={`${hours}. Change this day's work hours`}
        onPress={() => openSheet("DayHours", { date })}
      />
    </ChipRow>
  );
};

export default DayActions;
