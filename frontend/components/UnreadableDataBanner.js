import useDeleteConfirmation from '../hooks/useDeleteConfirmation';
import { useLifecycleStore, useStorageStatusStore } from '../stores';
import { SPACING } from '../theme';
import Banner from './Banner';
import Button from './Button';
import Grid from './Grid';

export default function UnreadableDataBanner() {
  const hasUnreadableRecord = useStorageStatusStore((state) => state.hasUnreadableRecord);
  const dismissUnreadableRecord = useStorageStatusStore((state) => state.dismissUnreadableRecord);
  const removeUnreadableRecords = useLifecycleStore((state) => state.removeUnreadableRecords);
  const confirmDeletion = useDeleteConfirmation();

  async function handleRemove() {
    const isConfirmed = await confirmDeletion({
      title: "Remove the data that won't open?",
      message:
        "Restart SumTick first, as that may bring it back. Until it opens or is removed, changes to that part can't be saved.",
      confirmLabel: 'Remove',
    });
    if (isConfirmed) {
      removeUnreadableRecords();
    }
  }

  if (!hasUnreadableRecord) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="warning"
      title="Some saved data won't open"
      message="It was left untouched. The rest works as usual."
    >
      <Grid columnCount={2} gap={SPACING.sm}>
        <Button label="Remove it" variant="secondary" isSmall onPress={handleRemove} />
        <Button label="Keep it" variant="secondary" isSmall onPress={dismissUnreadableRecord} />
      </Grid>
    </Banner>
  );
}
