import { themedStyles } from "../theme/look";
import { RADIUS, SPACE, TYPE } from "../theme/tokens";

const INSET = SPACE.sm + SPACE.xs;

/** The outlined box that every kind of field draws. */
export const useInputStyles = themedStyles(({ colors }) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SPACE.xxl,
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: colors.inputOutline,
  },
  inset: { paddingHorizontal: INSET },
  afterIcon: { paddingLeft: INSET },
  rounded: { borderRadius: RADIUS.md },
  active: {
    borderColor: colors.accent,
    boxShadow: `0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    padding: INSET,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  tall: { minHeight: 2 * SPACE.xxl, textAlignVertical: "top" },
}));
