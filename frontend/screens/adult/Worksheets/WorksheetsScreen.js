import { useMemo, useState } from 'react';

import Banner from '../../../components/Banner';
import Header from '../../../components/Header';
import PagePreview from '../../../components/PagePreview';
import PrintButton from '../../../components/PrintButton';
import Screen from '../../../components/Screen';
import Section from '../../../components/Section';
import SliderCard from '../../../components/SliderCard';
import SwitchRow from '../../../components/SwitchRow';
import TestSettingsForm from '../../../components/TestSettingsForm';
import SettingsError from '../../../components/TestSettingsForm/SettingsError';
import { formatCount } from '../../../domain/formatting';
import { generateProblems } from '../../../domain/problemGeneration';
import { areSettingsValid, INITIAL_TEST_SETTINGS } from '../../../domain/testSettings';
import {
  countPossibleVersions,
  generateVersions,
  VERSION_COUNT_LIMITS,
} from '../../../domain/worksheets';
import { createWorksheetPages } from '../../../print/testPages';

function generatePreview(settings) {
  const firstVersion = generateProblems(settings);
  const [page] = createWorksheetPages({ settings, versions: [firstVersion] });
  return { firstVersion, page };
}

export default function WorksheetsScreen() {
  const [settings, setSettings] = useState(INITIAL_TEST_SETTINGS);
  const [versionCount, setVersionCount] = useState(1);
  const [hasAnswerKeys, setHasAnswerKeys] = useState(false);
  const preview = useMemo(
    () => (areSettingsValid(settings) ? generatePreview(settings) : null),
    [settings],
  );
  const pageCount = hasAnswerKeys ? 2 * versionCount : versionCount;

  function createPages() {
    const versions = generateVersions({
      settings,
      versionCount,
      firstVersion: preview.firstVersion,
    });
    return createWorksheetPages({ settings, versions, hasAnswerKeys });
  }

  return (
    <Screen
      header={<Header title="Worksheets" />}
      footer={
        <>
          <SettingsError settings={settings} />
          {preview && countPossibleVersions(settings) < versionCount && (
            <Banner
              icon="information-circle"
              message="Some versions will be the same. Widen the range of numbers to make them all different."
            />
          )}
          <PrintButton
            label={`Print ${formatCount(pageCount, 'page')}`}
            disabled={!preview}
            createPages={createPages}
          />
        </>
      }
    >
      <SliderCard
        label="Different versions"
        value={versionCount}
        {...VERSION_COUNT_LIMITS}
        onChange={setVersionCount}
      />
      <Section>
        <SwitchRow
          icon="key"
          title="Answer keys"
          subtitle="One for each version"
          value={hasAnswerKeys}
          onChange={setHasAnswerKeys}
        />
      </Section>
      <TestSettingsForm settings={settings} isForPaper onChange={setSettings} />
      {preview && <PagePreview page={preview.page} label="Preview of version 1" />}
    </Screen>
  );
}
