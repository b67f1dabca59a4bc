import { signOut } from "@hourkept/store";
import {
  Button,
  Hint,
  Page,
  Row,
  SPACE,
  Scroller,
  Section,
  Text,
  TextField,
  TitleBar,
} from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { useDispatch } from "react-redux";
import LengthField from "../components/fields/LengthField";
import UsualWeekField from "../components/fields/UsualWeekField";
import WakingFields from "../components/fields/WakingFields";
import ZoneField from "../components/fields/ZoneField";
import { useOnboarding } from "../components/onboarding/useOnboarding";
import RepeatFields from "../components/tasks/RepeatFields";
import StartTimeFields from "../components/tasks/StartTimeFields";

const STEPS = [
  { title: "Your time zone", line: "Your days start and end by this clock." },
  {
    title: "Your usual week",
    line: "Hourkept never suggests a time when you're at work or asleep.",
  },
  { title: "Your first task", line: "What would you like to make time for?" },
];

const OnboardingScreen = () => {
  const dispatch = useDispatch();
  const { step, setStep, form, handleWeek, handleFinish, handleSkip } =
    useOnboarding();
  const { field } = form;
  const isLast = step === STEPS.length - 1;

  return (
    <Page>
      <TitleBar
        title={STEPS[step].title}
        subline={`Step ${step + 1} of ${STEPS.length}`}
      >
        {step === 0 && (
          <Button
            kind="plain"
            title="Sign out"
            onPress={() => dispatch(signOut())}
          />
        )}
        {isLast && <Button kind="plain" title="Skip" onPress={handleSkip} />}
      </TitleBar>
      <Scroller key={step}>
        <Text color="second">{STEPS[step].line}</Text>
        {step === 0 && <ZoneField {...field("timeZone")} />}
        {step === 1 && (
          <>
            <UsualWeekField {...field("days")} onChange={handleWeek} />
            <Section
              title="Waking hours"
              hint="Suggested from your work hours."
            >
              <WakingFields field={field} />
            </Section>
          </>
        )}
        {isLast && (
          <>
            <TextField
              label="Title"
              placeholder="e.g. Go for a walk"
              {...field("title")}
            />
            <LengthField {...field("defaultMinutes")} />
            <RepeatFields form={form} />
            {form.values.kind === "none" ? (
              <Hint>
                It waits in your library, one tap away when you add a block.
              </Hint>
            ) : (
              <StartTimeFields form={form} />
            )}
          </>
        )}
      </Scroller>
      <Row style={styles.buttons}>
        {step > 0 && (
          <Button
            kind="outline"
            title="Back"
            onPress={() => setStep(step - 1)}
          />
        )}
        <Button
          grow
          title={isLast ? "Start planning" : "Next"}
          onPress={isLast ? handleFinish : () => setStep(step + 1)}
        />
      </Row>
    </Page>
  );
};

const styles = StyleSheet.create({ buttons: { padding: SPACE.md } });

export default OnboardingScreen;
