import { Animated } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import useMountAnimation from '../hooks/useMountAnimation';
import { useColors } from '../theme';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Section from './Section';

const SCALE_INTERPOLATION = { inputRange: [0, 0.7, 1], outputRange: [0.85, 1.03, 1] };

export default function CelebrationCard({ icon, title, subtitle }) {
  const { secondary } = useColors();
  const progress = useMountAnimation({ durationMs: 400 });
  useAnnouncement(`${title} ${subtitle}`);

  return (
    <Animated.View style={{ transform: [{ scale: progress.interpolate(SCALE_INTERPOLATION) }] }}>
      <Section tone="secondary">
        <ListRow
          leading={<IconTile icon={icon} fill={secondary} />}
          title={title}
          subtitle={subtitle}
        />
      </Section>
    </Animated.View>
  );
}
