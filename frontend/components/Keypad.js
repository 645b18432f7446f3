import { memo } from 'react';

import useLayout from '../hooks/useLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import Grid from './Grid';
import HardwareKeyboardInput from './HardwareKeyboardInput';
import KeypadKey from './KeypadKey';

const NONZERO_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];

export default memo(function Keypad({ submitLabel, keyHeight = 58, onDigit, onDelete, onSubmit }) {
  const height = useLayout().isShort ? MIN_TOUCH_SIZE : keyHeight;
  return (
    <>
      <HardwareKeyboardInput onDigit={onDigit} onDelete={onDelete} onSubmit={onSubmit} />
      <Grid columnCount={3} gap={SPACING.sm}>
        {NONZERO_DIGITS.map((digit) => (
          <KeypadKey key={digit} label={digit} height={height} onPress={onDigit} />
        ))}
        <KeypadKey label="Backspace" icon="backspace" height={height} onPress={onDelete} />
        <KeypadKey label="0" height={height} onPress={onDigit} />
        <KeypadKey label={submitLabel} variant="primary" height={height} onPress={onSubmit} />
      </Grid>
    </>
  );
});
