import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import PagePreview from '../../../components/PagePreview';
import PrintButton from '../../../components/PrintButton';
import Screen from '../../../components/Screen';
import SegmentedControl from '../../../components/SegmentedControl';
import TestLoader from '../../../components/TestLoader';
import { createResultSummary } from '../../../domain/resultSummary';
import { createBlankPage, createGradedPage } from '../../../print/testPages';

const TITLE = 'Print';

const PAGE_TYPES = [
  {
    value: 'graded',
    label: 'Graded page',
    description: 'Every problem with its answer and mark.',
    createPage: (test, profile) =>
      createGradedPage(
        { ...createResultSummary(test, profile), settings: test.settings },
        profile.name,
      ),
  },
  {
    value: 'blank',
    label: 'Blank page',
    description: 'The same problems, to practice on paper.',
    createPage: (test) => createBlankPage(test),
  },
];

function Print({ test, profile }) {
  const navigation = useNavigation();
  const [pageType, setPageType] = useState('graded');
  const { label, description, createPage } = PAGE_TYPES.find(({ value }) => value === pageType);
  const page = createPage(test, profile);

  function handleDone() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<Header title={TITLE} />}
      footer={<PrintButton createPages={() => [page]} onDone={handleDone} />}
    >
      <SegmentedControl label="Page" options={PAGE_TYPES} value={pageType} onChange={setPageType} />
      <AppText variant="caption" tone="neutral" align="center">
        {description}
      </AppText>
      <PagePreview page={page} label={`${label} preview`} />
    </Screen>
  );
}

export default function PrintScreen() {
  return <TestLoader title={TITLE} component={Print} />;
}
