import { getAchievement } from '../domain/achievements';
import CelebrationCard from './CelebrationCard';

export default function NewAchievementsCard({ unlocks }) {
  if (unlocks.length === 0) {
    return null;
  }
  return (
    <CelebrationCard
      icon="trophy"
      title={unlocks.length === 1 ? 'New achievement!' : `${unlocks.length} new achievements!`}
      subtitle={unlocks.map((unlock) => getAchievement(unlock.code).title).join(' · ')}
    />
  );
}
