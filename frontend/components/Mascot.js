import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { ACCENT_COLORS } from '../theme';

const { black, blue, darkBlue, green, violet, white, yellow } = ACCENT_COLORS;

export default function Mascot({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect x={54} y={10} width={12} height={14} fill={darkBlue} />
      <Rect x={45} y={2} width={30} height={12} rx={6} fill={yellow} />
      <Rect
        x={88}
        y={20}
        width={18}
        height={12}
        rx={5}
        fill={violet}
        transform="rotate(42 97 26)"
      />
      <Circle cx={60} cy={71} r={47} fill={darkBlue} />
      <Circle cx={60} cy={67} r={47} fill={blue} />
      <Circle cx={60} cy={67} r={36} fill={white} />
      <Ellipse cx={46} cy={57} rx={4} ry={5.5} fill={black} />
      <Ellipse cx={69} cy={54} rx={4} ry={5.5} fill={black} />
      <Path
        d="M44 75 56 87 81 68"
        fill="none"
        stroke={green}
        strokeWidth={8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
