import { useNavigation } from '@react-navigation/native';

import ActionRow from '../../../components/ActionRow';
import IconTile from '../../../components/IconTile';
import Section from '../../../components/Section';
import { formatProblem, formatShortList } from '../../../domain/formatting';
import { getNextTestSettings } from '../../../domain/profile';
import {
  createTargetedPractice,
  findTargetedOperation,
  listTargetFacts,
} from '../../../domain/targetedPractice';
import useRatedFacts from '../../../hooks/useRatedFacts';
import { useEntitlementStore, useTestRunStore } from '../../../stores';
import { useColors } from '../../../theme';

export default function TargetedPracticeCard({ profile }) {
  const navigation = useNavigation();
  const { secondary } = useColors();
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const startTest = useTestRunStore((state) => state.startTest);
  const factsByOperation = useRatedFacts(profile.id);
  const preferredOperation = getNextTestSettings(profile, fullVersion).operation;
  const operation =
    factsByOperation &&
    findTargetedOperation(factsByOperation, { preferredOperation, fullVersion });

  function handleStart() {
    startTest({
      profileId: profile.id,
      ...createTargetedPractice(operation, factsByOperation[operation]),
    });
    navigation.navigate('TestRun', { profileId: profile.id });
  }

  if (!operation) {
    return null;
  }
  return (
    <Section tone="secondary">
      <ActionRow
        leading={<IconTile icon="flash" fill={secondary} />}
        title="Practice tricky facts"
        subtitle={formatShortList(listTargetFacts(factsByOperation[operation]).map(formatProblem))}
        onPress={handleStart}
      />
    </Section>
  );
}
