import { useNavigation } from '@react-navigation/native';

import { formatDayAndTime } from '../domain/calendar';
import useDeleteConfirmation from '../hooks/useDeleteConfirmation';
import useMessageStatus from '../hooks/useMessageStatus';
import { useAdultGateStore, useOutboxStore } from '../stores';
import { SPACING } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Chip from './Chip';
import FieldError from './FieldError';
import Grid from './Grid';
import ListRow from './ListRow';
import Row from './Row';

export default function OutboxMessageCard({ message }) {
  const navigation = useNavigation();
  const requestAdultAccess = useAdultGateStore((state) => state.requestAdultAccess);
  const retryMessage = useOutboxStore((state) => state.retryMessage);
  const removeMessages = useOutboxStore((state) => state.removeMessages);
  const confirmDeletion = useDeleteConfirmation();
  const { chip, description, needsSignIn } = useMessageStatus(message);
  const isQueued = message.status === 'queued';
  const hasFailed = message.status === 'failed';

  async function handleRetry(fields) {
    if (await requestAdultAccess()) {
      retryMessage(message.id, fields);
    }
  }

  async function handleRemove() {
    const isConfirmed = await confirmDeletion({
      title: 'Remove this email?',
      message: 'SumTick will stop trying to send it.',
      confirmLabel: 'Remove email',
    });
    if (isConfirmed) {
      removeMessages(({ id }) => id === message.id);
    }
  }

  return (
    <Card>
      <Row gap={SPACING.xs} justify="space-between" isWrapping aria-live="polite">
        <Chip {...chip} />
        <AppText variant="footnote" tone="neutral">
          {formatDayAndTime(message.createdAt)}
        </AppText>
      </Row>
      <ListRow title={message.title} subtitle={`To ${message.to.join(', ')}`} />
      {hasFailed && <FieldError message={message.lastError} />}
      {description && (
        <AppText variant="caption" tone="neutral">
          {description}
        </AppText>
      )}
      {(isQueued || hasFailed) && (
        <Grid columnCount={2} gap={SPACING.sm}>
          <Button label="Remove" variant="secondary" isSmall onPress={handleRemove} />
          {needsSignIn ? (
            <Button label="Sign in" isSmall onPress={() => navigation.navigate('SignIn')} />
          ) : (
            <Button
              label={hasFailed ? 'Retry' : 'Send now'}
              variant={hasFailed ? 'primary' : 'secondary'}
              isSmall
              onPress={() => handleRetry()}
            />
          )}
        </Grid>
      )}
      {hasFailed && message.hasAttachment && (
        <Button
          label="Send without the page"
          variant="secondary"
          isSmall
          onPress={() => handleRetry({ hasAttachment: false })}
        />
      )}
    </Card>
  );
}
