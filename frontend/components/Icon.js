import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../theme';

/** A decorative Ionicon: the enclosing control or adjacent text carries the accessible name. */
export default function Icon({ name, size = 20, tone = 'surface', color }) {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.tones[tone].text} />;
}
