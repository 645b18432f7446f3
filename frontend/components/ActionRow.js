import Icon from './Icon';
import ListRow from './ListRow';
import Touchable from './Touchable';

/** A ListRow that is a button. `hasChevron` signals that it opens another screen. */
export default function ActionRow({ onPress, disabled, hasChevron = true, children, ...rowProps }) {
  const label = [rowProps.title, rowProps.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} disabled={disabled} onPress={onPress}>
      <ListRow {...rowProps}>
        {children}
        {hasChevron && <Icon name="chevron-forward" tone="neutral" />}
      </ListRow>
    </Touchable>
  );
}
