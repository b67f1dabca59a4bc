import { WINDOW_DAYS, clockAt, hourAt, hourText } from "@hourkept/engine";
import { Chip, ChipRow, Hint, Stack } from "@hourkept/ui";
import { clockText, timeText } from "../../text/times";
import { joined } from "../../text/words";

/** Advice before the mistake: how the chosen hour has gone, and the best free times. */
const HourAdvice = ({ zone, editor: { hints, task, slot, choose } }) => {
  const { hour, done, total } = hints.hours[hourAt(slot.start, zone)];
  const best = hints.bestTimes({
    task,
    minutes: slot.minutes,
    movingId: slot.id,
  });
  const thisHour = `the ${clockText(hourText(hour))} hour`;
  return (
    <Stack gap="none">
      <Hint>
        {total
          ? `${done} of ${total} done in ${thisHour} over the last ${WINDOW_DAYS} days.`
          : `No record yet for ${thisHour}.`}
      </Hint>
      {best.length > 0 && (
        <ChipRow oneLine>
          <Hint>Best free times</Hint>
          {best.map((time) => (
            <Chip
              key={time.start}
              title={joined(
                timeText(time.start, zone),
                time.total && `${time.done} of ${time.total}`,
              )}
              onPress={() => choose({ clock: clockAt(time.start, zone) })}
            />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
};

export default HourAdvice;
