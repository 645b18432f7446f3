import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useElementSize from '../hooks/useElementSize';
import { createStylesHook, FORM_MAX_WIDTH, GRID_MAX_WIDTH, SPACING } from '../theme';
import SaveFailureBanner from './SaveFailureBanner';
import SignInLinkBanner from './SignInLinkBanner';
import UnreadableDataBanner from './UnreadableDataBanner';

/**
 * The frame of every screen: safe areas, keyboard avoidance, scrolling and app-wide banners.
 *
 * @param footer The main actions, fixed above the bottom inset and the keyboard.
 * @param overlay A Sheet that covers the screen and hides it from screen readers.
 * @param {'scroll' | 'list' | 'keypad'} contentType With 'list' the child scrolls by itself. With
 *   'keypad' the content always fits, and only a save failure may take space from it.
 */
export default function Screen({
  header,
  footer,
  overlay,
  contentType = 'scroll',
  isWide = false,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [viewport, handleViewportLayout] = useElementSize({ height: Infinity });
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > viewport.height + 1;
  const columnStyle = [styles.column, { maxWidth: isWide ? GRID_MAX_WIDTH : FORM_MAX_WIDTH }];
  const insetStyle = {
    paddingTop: Math.max(insets.top, SPACING.sm) + SPACING.xs,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: insets.left,
  };

  return (
    <View style={styles.screen}>
      <KeyboardAvoidingView
        aria-hidden={Boolean(overlay)}
        behavior="padding"
        enabled={contentType !== 'keypad'}
        style={styles.body}
      >
        <View style={[styles.body, insetStyle]}>
          <View style={[columnStyle, styles.header]}>
            {header}
            <SaveFailureBanner />
            {contentType !== 'keypad' && <UnreadableDataBanner />}
            {contentType !== 'keypad' && <SignInLinkBanner />}
          </View>
          {contentType === 'scroll' ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onLayout={handleViewportLayout}
              onContentSizeChange={(_, height) => setContentHeight(height)}
              contentContainerStyle={[columnStyle, styles.scrollContent]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[columnStyle, styles.body]}>{children}</View>
          )}
          {footer && (
            <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
              <View style={[styles.column, styles.footerContent]}>{footer}</View>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm, paddingBottom: SPACING.md },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.background },
  dividedFooter: { borderTopColor: colors.border },
  footerContent: { gap: SPACING.sm, maxWidth: FORM_MAX_WIDTH },
}));
