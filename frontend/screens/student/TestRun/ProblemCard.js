import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { getFirstName } from '../../../domain/profile';
import { createRange } from '../../../domain/range';
import useElementSize from '../../../hooks/useElementSize';
import { useTestRunStore } from '../../../stores';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../../theme';
import FeedbackIcon from './FeedbackIcon';
import TestAnswerBox from './TestAnswerBox';
import VerticalProblem from './VerticalProblem';

const GRID_CELL_SIZE = 24;
// Keeps the first operand clear of the name and Skip on a small phone.
const TOP_PADDING = 20;
const MAX_FONT_SIZE = 112;
// The space that the problem needs, relative to its font size.
const HEIGHT_RATIO = 4.2;
const WIDTH_RATIO = 4.95;

function createGridPath({ width, height }) {
  const listOffsets = (length) =>
    createRange(1, Math.floor(length / GRID_CELL_SIZE)).map((index) => index * GRID_CELL_SIZE);
  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** The problem and its answer box, scaled to the space that the keypad leaves. */
export default function ProblemCard({ profile }) {
  const colors = useColors();
  const skipProblem = useTestRunStore((state) => state.skipProblem);
  const [size, handleLayout] = useElementSize({ width: 358, height: 372 });
  const fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, (size.height - TOP_PADDING) / HEIGHT_RATIO, size.width / WIDTH_RATIO),
  );
  const lineStyle = {
    height: fontSize / 12,
    marginBottom: fontSize / 6,
    backgroundColor: colors.text,
  };

  return (
    <Card onLayout={handleLayout} style={styles.card}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={createGridPath(size)} stroke={colors.border} strokeOpacity={0.5} />
      </Svg>
      <View>
        <VerticalProblem fontSize={fontSize} />
        <View style={[styles.line, lineStyle]} />
        <View style={styles.answer}>
          <TestAnswerBox fontSize={fontSize} />
          <FeedbackIcon size={0.58 * fontSize} />
        </View>
      </View>
      <Row gap={6} style={styles.student}>
        <Avatar profile={profile} size={24} />
        <AppText variant="caption" tone="neutral" numberOfLines={1} isCompact style={styles.name}>
          {getFirstName(profile.name)}
        </AppText>
      </Row>
      <Touchable label="Skip" onPress={skipProblem} style={styles.skip}>
        <AppText variant="rowTitle" tone="neutral" allowFontScaling={false}>
          Skip
        </AppText>
        <Icon name="play-skip-forward" size={16} tone="neutral" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 0,
    paddingTop: TOP_PADDING,
    overflow: 'hidden',
  },
  answer: { justifyContent: 'center' },
  line: { borderRadius: RADIUS.round },
  student: { position: 'absolute', top: SPACING.md, left: SPACING.md, maxWidth: '34%' },
  name: { flexShrink: 1 },
  skip: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
