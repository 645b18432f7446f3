import ActionRow from '../../../components/ActionRow';
import DeleteSection from '../../../components/DeleteSection';
import Header from '../../../components/Header';
import IconTile from '../../../components/IconTile';
import PurchaseResultBanner from '../../../components/PurchaseResultBanner';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { formatFullSettings } from '../../../domain/formatting';
import { getDefaultSettings, getFirstName } from '../../../domain/profile';
import useDeleteConfirmation from '../../../hooks/useDeleteConfirmation';
import usePurchase from '../../../hooks/usePurchase';
import useStudent from '../../../hooks/useStudent';
import { useAppSettingsStore, useEntitlementStore, useLifecycleStore } from '../../../stores';
import { useColors } from '../../../theme';
import EmailSection from './EmailSection';
import FluencyThresholdRow from './FluencyThresholdRow';

export default function SettingsScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { secondary } = useColors();
  const { profile } = useStudent(profileId);
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const soundOn = useAppSettingsStore((state) => state.appSettings.soundOn);
  const updateAppSettings = useAppSettingsStore((state) => state.updateAppSettings);
  const deleteAllData = useLifecycleStore((state) => state.deleteAllData);
  const confirmDeletion = useDeleteConfirmation();
  const { pendingAction, result, startAction } = usePurchase();

  async function handleDeleteAll() {
    const isConfirmed = await confirmDeletion({
      title: 'Delete all data?',
      message:
        "Every student, test, recipient and unsent email on this device will be deleted, and you'll be signed out. This can't be undone. A purchase can be restored.",
      confirmLabel: 'Delete everything',
    });
    if (isConfirmed) {
      deleteAllData();
    }
  }

  return (
    <Screen
      header={<Header title="Settings" />}
      footer={result && <PurchaseResultBanner result={result} />}
    >
      <Section title="Tests">
        <ActionRow
          icon="options"
          title={`${getFirstName(profile.name)}'s default test`}
          subtitle={formatFullSettings(getDefaultSettings(profile, fullVersion))}
          onPress={() => navigation.navigate('DefaultTest', { profileId })}
        />
        <FluencyThresholdRow profile={profile} />
        <SwitchRow
          icon="volume-high"
          title="Sound"
          subtitle="Silent or vibrate mode mutes it"
          value={soundOn}
          onChange={(isOn) => updateAppSettings({ soundOn: isOn })}
        />
      </Section>
      <EmailSection />
      <Section title="Full version" tone="secondary">
        <ActionRow
          leading={
            <IconTile icon={fullVersion ? 'checkmark-sharp' : 'lock-open'} fill={secondary} />
          }
          title={fullVersion ? 'Full version unlocked' : 'Unlock − × ÷'}
          onPress={() => navigation.navigate('Unlock')}
        />
        <ActionRow
          icon="refresh"
          iconTone="surface"
          title="Restore purchase"
          hasChevron={false}
          disabled={pendingAction !== null}
          onPress={() => startAction('restore')}
        />
      </Section>
      <DeleteSection title="Delete all data" onPress={handleDeleteAll} />
    </Screen>
  );
}
