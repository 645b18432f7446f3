import { Pressable, StyleSheet } from 'react-native';

/** The base of every flat control: it has a role and a name, and dims when pressed or disabled. */
export default function Touchable({ label, role = 'button', disabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
