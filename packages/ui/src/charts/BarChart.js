import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Rect } from "react-native-svg";
import Row from "../layout/Row";
import Text from "../text/Text";
import { useLook } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";

const HEIGHT = 110;
const WIDEST_BAR = 32;

/**
 * Bars of `{label, note, value, outOf, color}`: `value` is filled, inside an outline
 * of `outOf`. `description` is the chart's text alternative.
 */
const BarChart = ({ bars, description }) => {
  const { colors } = useLook();
  const [width, setWidth] = useState(0);
  const most = Math.max(
    1,
    ...bars.flatMap(({ value, outOf }) => [value, outOf]),
  );
  const step = width / bars.length;
  const barWidth = Math.min(step * 0.7, WIDEST_BAR);

  const shapeOf = (amount, index) => {
    const height = (amount / most) * (HEIGHT - 2);
    const x = step * (index + 0.5) - barWidth / 2;
    return {
      x,
      y: HEIGHT - 1 - height,
      width: barWidth,
      height,
      rx: RADIUS.xs,
    };
  };
  const captions = (key, color) => (
    <Row gap="none" top>
      {bars.map((bar) => (
        <Text
          key={bar.label}
          type="caption"
          color={color}
          centered
          grow
          maxFontSizeMultiplier={1.2}
        >
          {bar[key]}
        </Text>
      ))}
    </Row>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {captions("note", "text")}
      <Svg width={width} height={HEIGHT}>
        <Line
          x1={0}
          x2={width}
          y1={HEIGHT - 1}
          y2={HEIGHT - 1}
          stroke={colors.outline}
        />
        {bars.map(({ label, value, color = "accent" }, index) => (
          <Rect key={label} {...shapeOf(value, index)} fill={colors[color]} />
        ))}
        {bars.map(({ label, outOf }, index) => (
          <Rect
            key={label}
            {...shapeOf(outOf, index)}
            fill="none"
            stroke={colors.inputOutline}
          />
        ))}
      </Svg>
      {captions("label", "second")}
    </View>
  );
};

const styles = StyleSheet.create({ chart: { gap: SPACE.xs } });

export default BarChart;
