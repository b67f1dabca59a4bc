export { default as Button } from "./buttons/Button";
export { default as Chip } from "./buttons/Chip";
export { default as ChipRow } from "./buttons/ChipRow";
export { default as IconButton } from "./buttons/IconButton";
export { default as Touchable } from "./buttons/Touchable";
export { default as BarChart } from "./charts/BarChart";
export { default as Badge } from "./feedback/Badge";
export { default as EmptyState } from "./feedback/EmptyState";
export { default as Meter } from "./feedback/Meter";
export { default as Notice } from "./feedback/Notice";
export { default as Spinner } from "./feedback/Spinner";
export {
  default as ToastHost,
  confirmWithToast,
  hideToast,
  warnWithToast,
} from "./feedback/ToastHost";
export { default as ChoiceField } from "./forms/ChoiceField";
export { default as Field } from "./forms/Field";
export { default as FieldError } from "./forms/FieldError";
export { default as PasswordField } from "./forms/PasswordField";
export { default as PickerField } from "./forms/PickerField";
export { default as SearchField } from "./forms/SearchField";
export { default as Segments } from "./forms/Segments";
export { default as SwitchField } from "./forms/SwitchField";
export { default as TextField } from "./forms/TextField";
export { default as Toggle } from "./forms/Toggle";
export { default as Stepper } from "./headers/Stepper";
export { default as TitleBar } from "./headers/TitleBar";
export { default as Card } from "./layout/Card";
export { default as ListRow } from "./layout/ListRow";
export { default as Page } from "./layout/Page";
export { default as Row } from "./layout/Row";
export { default as Scroller } from "./layout/Scroller";
export { default as Section } from "./layout/Section";
export { default as Stack } from "./layout/Stack";
export { default as DialogHost, useConfirm } from "./sheets/DialogHost";
export { default as Sheet } from "./sheets/Sheet";
export { default as Hint } from "./text/Hint";
export { default as Icon } from "./text/Icon";
export { default as Text } from "./text/Text";
export { default as LookProvider } from "./theme/LookProvider";
export { themedStyles, useLook } from "./theme/look";
export { COLUMN, RADIUS, SPACE, TAP_SIZE } from "./theme/tokens";
