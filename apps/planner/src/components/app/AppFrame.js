import { selectStage } from "@hourkept/store";
import { DialogHost, LookProvider, SPACE, ToastHost } from "@hourkept/ui";
import { useReducedMotion } from "react-native-reanimated";
import { useSelector } from "react-redux";
import { TAB_BAR_HEIGHT } from "../../navigation/HomeTabBar";
import RootStack from "../../navigation/RootStack";
import FirstPullScreen from "../../screens/FirstPullScreen";
import OnboardingScreen from "../../screens/OnboardingScreen";
import SignInScreen from "../../screens/SignInScreen";
import StartingScreen from "../../screens/StartingScreen";
import CrashGuard from "./CrashGuard";
import PhoneBridge from "./PhoneBridge";

const STAGES = {
  starting: StartingScreen,
  signedOut: SignInScreen,
  loading: FirstPullScreen,
  onboarding: OnboardingScreen,
  planning: RootStack,
};

const AppFrame = () => {
  const appearance = useSelector((state) => state.device.appearance);
  const stage = useSelector(selectStage);
  const reducedMotion = useReducedMotion();
  const Stage = STAGES[stage];
  return (
    <LookProvider appearance={appearance}>
      <PhoneBridge />
      {/* Keyed, so that no dialog or Undo outlives the account that it belongs to. */}
      <CrashGuard key={stage}>
        <DialogHost>
          <Stage />
        </DialogHost>
        <ToastHost
          clearance={TAB_BAR_HEIGHT + SPACE.sm}
          reducedMotion={reducedMotion}
        />
      </CrashGuard>
    </LookProvider>
  );
};

export default AppFrame;
