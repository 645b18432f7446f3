import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import { createHint } from '../../../domain/hints';
import { SPACING } from '../../../theme';
import DotArray from './DotArray';
import TenFrames from './TenFrames';

const PICTURES = { tenFrames: TenFrames, array: DotArray };

export default function PictureHint({ problem }) {
  const { type, caption, ...pictureProps } = createHint(problem);
  const Picture = PICTURES[type];
  return (
    <View accessible role="img" aria-label={`Picture hint. ${caption}`} style={styles.hint}>
      <Picture {...pictureProps} />
      <AppText variant="caption" tone="neutral" align="center">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { gap: SPACING.sm },
});
