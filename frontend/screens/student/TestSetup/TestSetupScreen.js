import { useState } from 'react';

import ActionRow from '../../../components/ActionRow';
import Avatar from '../../../components/Avatar';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import TestSettingsForm from '../../../components/TestSettingsForm';
import SettingsError from '../../../components/TestSettingsForm/SettingsError';
import { formatFullSettings } from '../../../domain/formatting';
import { generateProblems } from '../../../domain/problemGeneration';
import { getDefaultSettings, getNextTestSettings } from '../../../domain/profile';
import { areSettingsValid, getSettingsKey } from '../../../domain/testSettings';
import useStudent from '../../../hooks/useStudent';
import { useEntitlementStore, useTestRunStore } from '../../../stores';

export default function TestSetupScreen({ navigation, route }) {
  const { profileId } = route.params;
  const { profile } = useStudent(profileId);
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const startTest = useTestRunStore((state) => state.startTest);
  const [settings, setSettings] = useState(() => getNextTestSettings(profile, fullVersion));
  const defaultSettings = getDefaultSettings(profile, fullVersion);

  function handleStart() {
    startTest({ profileId, settings, equations: generateProblems(settings) });
    navigation.replace('TestRun', { profileId });
  }

  return (
    <Screen
      header={
        <Header title="Test Setup" subtitle={profile.name}>
          <Avatar profile={profile} />
        </Header>
      }
      footer={
        <>
          <SettingsError settings={settings} />
          <Button
            label="Start"
            icon="play"
            disabled={!areSettingsValid(settings)}
            onPress={handleStart}
          />
        </>
      }
    >
      <TestSettingsForm settings={settings} onChange={setSettings} />
      {getSettingsKey(settings) !== getSettingsKey(defaultSettings) && (
        <Section>
          <ActionRow
            icon="arrow-undo"
            title="Use default test"
            subtitle={formatFullSettings(defaultSettings)}
            hasChevron={false}
            onPress={() => setSettings(defaultSettings)}
          />
        </Section>
      )}
    </Screen>
  );
}
