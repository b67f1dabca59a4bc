import ActualTimeScreen from "../screens/ActualTimeScreen";
import AwayScreen from "../screens/AwayScreen";
import AwayEditorScreen from "../screens/AwayEditorScreen";
import BlockScreen from "../screens/BlockScreen";
import BlockEditorScreen from "../screens/BlockEditorScreen";
import CatchUpScreen from "../screens/CatchUpScreen";
import CountedBlocksScreen from "../screens/CountedBlocksScreen";
import DayHoursScreen from "../screens/DayHoursScreen";
import DayReceiptScreen from "../screens/DayReceiptScreen";
import DeleteAccountScreen from "../screens/DeleteAccountScreen";
import ExplanationScreen from "../screens/ExplanationScreen";
import FixMyDayScreen from "../screens/FixMyDayScreen";
import GoToDateScreen from "../screens/GoToDateScreen";
import NotPlacedScreen from "../screens/NotPlacedScreen";
import OwnDataScreen from "../screens/OwnDataScreen";
import PaywallScreen from "../screens/PaywallScreen";
import RefusedEditsScreen from "../screens/RefusedEditsScreen";
import RunningLateScreen from "../screens/RunningLateScreen";
import SkipScreen from "../screens/SkipScreen";
import TaskEditorScreen from "../screens/TaskEditorScreen";
import TimeZoneScreen from "../screens/TimeZoneScreen";
import WakingHoursScreen from "../screens/WakingHoursScreen";
import WeeklyRecapScreen from "../screens/WeeklyRecapScreen";
import WorkScheduleScreen from "../screens/WorkScheduleScreen";

/** The screens that slide up over the tabs, by route name. */
export const SHEETS = {
  ActualTime: ActualTimeScreen,
  Away: AwayScreen,
  AwayEditor: AwayEditorScreen,
  Block: BlockScreen,
  BlockEditor: BlockEditorScreen,
  CatchUp: CatchUpScreen,
  CountedBlocks: CountedBlocksScreen,
  DayHours: DayHoursScreen,
  DayReceipt: DayReceiptScreen,
  DeleteAccount: DeleteAccountScreen,
  Explanation: ExplanationScreen,
  FixMyDay: FixMyDayScreen,
  GoToDate: GoToDateScreen,
  NotPlaced: NotPlacedScreen,
  OwnData: OwnDataScreen,
  Paywall: PaywallScreen,
  RefusedEdits: RefusedEditsScreen,
  RunningLate: RunningLateScreen,
  Skip: SkipScreen,
  TaskEditor: TaskEditorScreen,
  TimeZone: TimeZoneScreen,
  WakingHours: WakingHoursScreen,
  WeeklyRecap: WeeklyRecapScreen,
  WorkSchedule: WorkScheduleScreen,
};
