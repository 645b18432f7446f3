import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAnnouncement from '../hooks/useAnnouncement';
import useLayout from '../hooks/useLayout';
import { createStylesHook, FORM_MAX_WIDTH, RADIUS, SPACING } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';

/** A bottom sheet on phones and a centered panel on tablets. `footer` stays visible. */
export default function Sheet({ title, subtitle, footer, isAnimated, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet, isLandscape, isShort } = useLayout();
  const isFooterBeside = Boolean(footer) && isLandscape && isShort;
  const paddingBottom = Math.max(isTablet ? 0 : insets.bottom, SPACING.lg);
  useAnnouncement(title);

  return (
    <Overlay
      isAnimated={isAnimated}
      onClose={onClose}
      style={[{ paddingTop: insets.top + SPACING.xs }, !isTablet && styles.bottomAligned]}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.sheet,
          isTablet && styles.panel,
          isFooterBeside && styles.wideSheet,
          { paddingBottom },
        ]}
      >
        <Row>
          <View style={styles.titles}>
            <AppText role="heading" variant="heading" isCompact>
              {title}
            </AppText>
            {subtitle && (
              <AppText variant="caption" tone="neutral" isCompact>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <View style={[styles.body, isFooterBeside && styles.horizontalBody]}>
          <ScrollView
            style={isFooterBeside && styles.column}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={isFooterBeside && styles.column}>{footer}</View>}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook((colors) => ({
  bottomAligned: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    width: '100%',
    maxWidth: 480,
    padding: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    outlineColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 1,
    backgroundColor: colors.background,
  },
  panel: { borderRadius: RADIUS.sheet },
  wideSheet: { maxWidth: FORM_MAX_WIDTH },
  body: { flexShrink: 1, gap: SPACING.md },
  horizontalBody: { flexDirection: 'row' },
  column: { flex: 1 },
  titles: { flex: 1 },
  content: { gap: SPACING.md },
}));
