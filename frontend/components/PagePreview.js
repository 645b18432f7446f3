import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import useLayout from '../hooks/useLayout';
import { PAGE_COLORS, PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH } from '../print/shapes';
import { createStylesHook, RADIUS } from '../theme';

const SHAPE_COMPONENTS = { path: Path, rect: Rect, text: Text };
const PAPER_WIDTH = PAGE_WIDTH + 2 * PAGE_MARGIN;
const PAPER_HEIGHT = PAGE_HEIGHT + 2 * PAGE_MARGIN;
const VIEW_BOX = `${-PAGE_MARGIN} ${-PAGE_MARGIN} ${PAPER_WIDTH} ${PAPER_HEIGHT}`;
const MIN_HEIGHT = 300;
// A screen's header, footer and the controls above the preview.
const SURROUNDING_HEIGHT = 296;

export default memo(function PagePreview({ page, label }) {
  const styles = useStyles();
  const maxHeight = Math.max(MIN_HEIGHT, useLayout().height - SURROUNDING_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.paper, { maxWidth: (maxHeight * PAPER_WIDTH) / PAPER_HEIGHT }]}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G fontFamily="Helvetica">
          {page.map(({ tag, attributes, text }, index) => {
            const Shape = SHAPE_COMPONENTS[tag];
            return (
              <Shape key={index} {...attributes}>
                {text}
              </Shape>
            );
          })}
        </G>
      </Svg>
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  paper: {
    alignSelf: 'center',
    width: '100%',
    aspectRatio: PAPER_WIDTH / PAPER_HEIGHT,
    borderRadius: RADIUS.small,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: PAGE_COLORS.surface,
  },
}));
