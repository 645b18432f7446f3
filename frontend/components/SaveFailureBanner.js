import useLayout from '../hooks/useLayout';
import { useLifecycleStore, useStorageStatusStore } from '../stores';
import Banner from './Banner';

const TITLES = { test: "Couldn't save test", other: "Couldn't save changes" };

export default function SaveFailureBanner() {
  const unsavedKind = useStorageStatusStore((state) => state.unsavedKind);
  const retrySave = useLifecycleStore((state) => state.retrySave);
  const { isShort } = useLayout();

  if (!unsavedKind) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={TITLES[unsavedKind]}
      message={isShort ? 'Free up some space.' : 'Free up some space, and keep SumTick open.'}
      action={{ label: 'Retry', onPress: retrySave }}
    />
  );
}
