import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import useElementSize from '../../../hooks/useElementSize';
import useLayout from '../../../hooks/useLayout';
import { FONTS, useColors } from '../../../theme';

const INSETS = { top: 10, right: 10, bottom: 24, left: 42 };

/** Plots `values` from 0 to `maxValue`, evenly spaced. A tap selects the nearest one. */
export default function LineChart({
  values,
  maxValue,
  unit,
  color,
  edgeLabels,
  selectedIndex,
  onSelect,
}) {
  const colors = useColors();
  const height = useLayout().isTablet ? 170 : 116;
  const [{ width }, handleLayout] = useElementSize({ width: 324 });
  const right = width - INSETS.right;
  const plotWidth = right - INSETS.left;
  const lastIndex = values.length - 1;

  const getX = (index) => INSETS.left + plotWidth * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const getY = (value) =>
    INSETS.top + (height - INSETS.top - INSETS.bottom) * (1 - value / maxValue);

  function handleRelease({ nativeEvent }) {
    const index = Math.round((lastIndex * (nativeEvent.locationX - INSETS.left)) / plotWidth);
    onSelect(Math.min(lastIndex, Math.max(0, index)));
  }

  const linePath = `M${values.map((value, index) => `${getX(index)} ${getY(value)}`).join('L')}`;
  const labelProps = { fill: colors.textSecondary, fontFamily: FONTS.bold, fontSize: 12 };
  const selectedX = getX(selectedIndex);

  return (
    <View
      testID="line-chart"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
      style={styles.chart}
    >
      <Svg width={width} height={height}>
        {[0, maxValue / 2, maxValue].map((tick) => (
          <G key={tick}>
            <Line
              x1={INSETS.left}
              x2={right}
              y1={getY(tick)}
              y2={getY(tick)}
              stroke={colors.border}
            />
            <Text {...labelProps} x={INSETS.left - 8} y={getY(tick) + 4} textAnchor="end">
              {`${tick}${unit}`}
            </Text>
          </G>
        ))}
        <Path d={`${linePath}V${getY(0)}H${getX(0)}Z`} fill={color} fillOpacity={0.14} />
        <Path
          d={linePath}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={getY(0)}
          y2={getY(values[selectedIndex])}
          stroke={color}
          strokeDasharray="2 3"
        />
        <Circle
          cx={selectedX}
          cy={getY(values[selectedIndex])}
          r={5.5}
          fill={colors.surface}
          stroke={color}
          strokeWidth={3}
        />
        <Text
          {...labelProps}
          x={getX(0)}
          y={height - 5}
          textAnchor={lastIndex === 0 ? 'middle' : 'start'}
        >
          {edgeLabels.first}
        </Text>
        {lastIndex > 0 && (
          <Text {...labelProps} x={right} y={height - 5} textAnchor="end">
            {edgeLabels.last}
          </Text>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The view itself is the touch target, so that locationX is relative to it.
  chart: { pointerEvents: 'box-only' },
});
