import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { createStylesHook, FONTS, RADIUS, SPACING, useColors } from '../theme';
import AppText from './AppText';
import FieldError from './FieldError';
import Row from './Row';

/**
 * A labeled TextInput with its `error` or `hint` below it.
 *
 * @param counter Text at the end of the label's line, such as "3/20".
 * @param children Rendered between the label and the input.
 */
export default function TextField({
  label,
  counter,
  hint,
  error,
  children,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <Row justify="space-between">
        <AppText variant="label" tone="neutral">
          {label}
        </AppText>
        {counter && (
          <AppText variant="caption" tone="neutral">
            {counter}
          </AppText>
        )}
      </Row>
      {children}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          isFocused && styles.focusedInput,
          error && styles.invalidInput,
          style,
        ]}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
      {hint && !error && (
        <AppText variant="caption" tone="neutral">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    fontFamily: FONTS.bold,
    fontSize: 16,
  },
  multilineInput: { minHeight: 80, textAlignVertical: 'top' },
  focusedInput: { borderColor: colors.primary },
  invalidInput: { borderColor: colors.tones.wrong.border },
}));
