import { useState } from 'react';

import Button from '../../../components/Button';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import TestSettingsForm from '../../../components/TestSettingsForm';
import SettingsError from '../../../components/TestSettingsForm/SettingsError';
import { getDefaultSettings } from '../../../domain/profile';
import { areSettingsValid, getSettingsKey } from '../../../domain/testSettings';
import useUnsavedChangesGuard from '../../../hooks/useUnsavedChangesGuard';
import { useEntitlementStore, useStudentStore } from '../../../stores';

export default function DefaultTestScreen({ route }) {
  const students = useStudentStore((state) => state.students);
  const saveDefaultSettings = useStudentStore((state) => state.saveDefaultSettings);
  const fullVersion = useEntitlementStore((state) => state.fullVersion);
  const { profile } = students[route.params.profileId];
  const allProfileIds = Object.keys(students);
  const savedSettings = getDefaultSettings(profile, fullVersion);
  const [settings, setSettings] = useState(savedSettings);
  const [appliesToAll, setAppliesToAll] = useState(false);
  const { saveAndClose } = useUnsavedChangesGuard(
    appliesToAll || getSettingsKey(settings) !== getSettingsKey(savedSettings),
  );

  function handleSave() {
    saveAndClose(() => saveDefaultSettings(appliesToAll ? allProfileIds : [profile.id], settings));
  }

  return (
    <Screen
      header={<Header title="Default test" subtitle={profile.name} />}
      footer={
        <>
          <SettingsError settings={settings} />
          <Button label="Save" disabled={!areSettingsValid(settings)} onPress={handleSave} />
        </>
      }
    >
      <TestSettingsForm settings={settings} onChange={setSettings} />
      {allProfileIds.length > 1 && (
        <Section>
          <SwitchRow
            icon="people"
            title="Apply to all students"
            subtitle={`Sets the default test of all ${allProfileIds.length}`}
            value={appliesToAll}
            onChange={setAppliesToAll}
          />
        </Section>
      )}
    </Screen>
  );
}
