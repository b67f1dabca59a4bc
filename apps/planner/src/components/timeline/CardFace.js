import { Badge, Icon, Row, Text } from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { MAX_TEXT_SCALE } from "./geometry";

const LETTER_WIDTH = 6.4;
const BADGE_FRAME = 24;

/** A card's text, with as much detail as its `width` and number of `lines` have room for. */
const CardFace = ({ title, start, range, note, badge, width, lines }) => {
  const caption = (text) => (
    <Text
      type="caption"
      color="second"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={styles.shrink}
    >
      {text}
    </Text>
  );
  const fitsBesideBadge = (text) =>
    (text + badge.title).length * LETTER_WIDTH + BADGE_FRAME <= width;
  const stacked = lines > 2 && !fitsBesideBadge(start);
  const time = fitsBesideBadge(range) ? range : start;
  return (
    <>
      <Text
        type="smallLabel"
        numberOfLines={lines > 3 ? 2 : 1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {title}
      </Text>
      {stacked && caption(time)}
      <Row gap="xs">
        {!stacked && caption(time)}
        {fitsBesideBadge(stacked ? "" : time) ? (
          <Badge {...badge} />
        ) : (
          <Icon name={badge.icon} size={14} tone={badge.tone} />
        )}
      </Row>
      {lines > 2 && !stacked && Boolean(note) && caption(note)}
    </>
  );
};

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });

export default CardFace;
