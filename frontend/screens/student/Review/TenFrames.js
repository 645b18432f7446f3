import { View } from 'react-native';

import Grid from '../../../components/Grid';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { splitIntoChunks } from '../../../domain/range';
import { ACCENT_COLORS, createStylesHook, RADIUS, SPACING } from '../../../theme';

export default function TenFrames({ cells }) {
  const styles = useStyles();
  return (
    <Row gap={SPACING.md} justify="center" isWrapping>
      {splitIntoChunks(cells, 10).map((frameCells, frameIndex) => (
        <View key={frameIndex} style={styles.frame}>
          <Grid columnCount={5} gap={3}>
            {frameCells.map((kind, index) => (
              <View key={index} style={styles.cell}>
                <View style={[styles.counter, styles[kind]]}>
                  {kind === 'removed' && <Icon name="close-sharp" size={16} tone="primary" />}
                </View>
              </View>
            ))}
          </Grid>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { width: '47%' },
  cell: { aspectRatio: 1, padding: 3, borderRadius: 6, backgroundColor: colors.background },
  counter: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  first: { backgroundColor: colors.primary },
  second: { borderRadius: 5, backgroundColor: ACCENT_COLORS.amber },
  removed: { backgroundColor: colors.tones.primary.fill },
}));
