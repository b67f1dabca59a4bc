import { todayOf, usualWeekOf, wakingHoursOf } from "@hourkept/engine";
import { deviceChanged } from "@hourkept/store";
import {
  ChoiceField,
  ListRow,
  Scroller,
  Section,
  TitleBar,
} from "@hourkept/ui";
import { useDispatch, useSelector } from "react-redux";
import SyncNotices from "../components/app/SyncNotices";
import AccountSection from "../components/settings/AccountSection";
import PlanSection from "../components/settings/PlanSection";
import RemindersRow from "../components/settings/RemindersRow";
import ZoneNotices from "../components/settings/ZoneNotices";
import { usePlan } from "../hooks/usePlan";
import { openSheet } from "../navigation/navigationRef";
import { usualWeekText } from "../text/schedules";
import { clockRangeText, dateRangeText, zoneText } from "../text/times";

const APPEARANCES = Object.entries({
  system: "System",
  light: "Light",
  dark: "Dark",
});

const SettingsScreen = () => {
  const dispatch = useDispatch();
  const plan = usePlan();
  const appearance = useSelector((state) => state.device.appearance);
  const { user, workSchedule } = plan;
  const { wakeTime, sleepTime } = wakingHoursOf(user);
  const today = todayOf(plan);
  const nextAway = user.away?.find(({ to }) => to >= today);

  const rows = [
    [
      "WorkSchedule",
      "briefcase-outline",
      "Work schedule",
      usualWeekText(usualWeekOf(workSchedule)),
    ],
    [
      "WakingHours",
      "sunny-outline",
      "Waking hours",
      clockRangeText(wakeTime, sleepTime),
    ],
    ["TimeZone", "globe-outline", "Time zone", zoneText(user.timeZone)],
    [
      "Away",
      "airplane-outline",
      "Dates away",
      nextAway ? dateRangeText(nextAway, today) : "None coming up",
    ],
  ];

  return (
    <>
      <TitleBar title="Settings" subline={user.email} />
      <SyncNotices />
      <Scroller>
        <ZoneNotices plan={plan} />
        <Section title="Your week" gap="none">
          {rows.map(([sheet, icon, title, detail]) => (
            <ListRow
              key={sheet}
              icon={icon}
              title={title}
              detail={detail}
              onPress={() => openSheet(sheet)}
            />
          ))}
          <RemindersRow />
        </Section>
        <Section title="Appearance" gap="none">
          <ChoiceField
            options={APPEARANCES}
            value={appearance}
            onChange={(next) => dispatch(deviceChanged({ appearance: next }))}
          />
        </Section>
        <PlanSection plan={plan} />
        <AccountSection />
      </Scroller>
    </>
  );
};

export default SettingsScreen;
