import { addDays } from "@hourkept/engine";
import { Chip, ChipRow } from "@hourkept/ui";
import { useState } from "react";
import RouteSheet from "../components/app/RouteSheet";
import DateField from "../components/fields/DateField";
import { useShownDay } from "../hooks/useShownDay";

const JUMPS = { "A week back": -7, "A week on": 7, "Four weeks on": 28 };

const GoToDateScreen = ({ navigation }) => {
  const { date, showDay } = useShownDay();
  const [picked, setPicked] = useState(date);
  const go = (target) => {
    showDay(target);
    navigation.goBack();
  };
  return (
    <RouteSheet title="Go to a date" verb="Go" onSubmit={() => go(picked)}>
      <DateField label="Date" value={picked} onChange={setPicked} />
      <ChipRow>
        {Object.entries(JUMPS).map(([title, days]) => (
          <Chip
            key={title}
            title={title}
            onPress={() => go(addDays(date, days))}
          />
        ))}
      </ChipRow>
    </RouteSheet>
  );
};

export default GoToDateScreen;
