import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import MascotIllustration from '../../../components/MascotIllustration';
import PurchaseResultBanner from '../../../components/PurchaseResultBanner';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import { OPERATIONS } from '../../../domain/operations';
import useLayout from '../../../hooks/useLayout';
import usePurchase from '../../../hooks/usePurchase';
import { useEntitlementStore } from '../../../stores';
import { SPACING } from '../../../theme';

const EXAMPLES = { sub: '15 − 8 = 7', mul: '6 × 7 = 42', div: '56 ÷ 8 = 7' };

export default function UnlockScreen({ navigation }) {
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const { pendingAction, result, startAction } = usePurchase();
  const { isNarrow, isShort } = useLayout();

  const footer = (
    <>
      {result && <PurchaseResultBanner result={result} />}
      {fullVersion ? (
        <Button label="Done" onPress={() => navigation.goBack()} />
      ) : (
        <>
          <Button
            label="Buy full version"
            isBusy={pendingAction === 'buy'}
            disabled={pendingAction === 'restore'}
            onPress={() => startAction('buy')}
          />
          <Button
            label="Restore purchase"
            variant="secondary"
            isSmall
            isBusy={pendingAction === 'restore'}
            disabled={pendingAction === 'buy'}
            onPress={() => startAction('restore')}
          />
        </>
      )}
    </>
  );

  return (
    <Screen header={<Header />} footer={footer}>
      <Card tone="secondary" style={styles.introduction}>
        <MascotIllustration
          size={isShort ? 88 : 160}
          tone="secondary"
          symbols={['−', '×', '+', '÷']}
        />
        <AppText role="heading" variant={isNarrow ? 'number' : 'title'} align="center" isCompact>
          {fullVersion ? 'You have it all!' : 'Get the full version'}
        </AppText>
        <AppText tone="neutral" align="center">
          {fullVersion
            ? 'Every student on this device can practice all four operations.'
            : 'One purchase for every student on this device.'}
        </AppText>
      </Card>
      <Section>
        {Object.entries(EXAMPLES).map(([operation, example]) => (
          <ListRow
            key={operation}
            leading={<IconTile symbol={OPERATIONS[operation].symbol} tone="secondary" />}
            title={OPERATIONS[operation].title}
            subtitle={isNarrow && example}
          >
            {!isNarrow && <AppText tone="neutral">{example}</AppText>}
          </ListRow>
        ))}
      </Section>
      {!fullVersion && (
        <AppText variant="caption" tone="neutral" align="center">
          Addition is always free.
        </AppText>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
