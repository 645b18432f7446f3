import ActionRow from './ActionRow';
import Section from './Section';

export default function DeleteSection({ title, disabled, onPress }) {
  return (
    <Section>
      <ActionRow
        icon="trash"
        iconTone="wrong"
        title={title}
        titleTone="wrong"
        hasChevron={false}
        disabled={disabled}
        onPress={onPress}
      />
    </Section>
  );
}
