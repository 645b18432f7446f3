import { useNavigation } from '@react-navigation/native';

import ActionRow from '../../../components/ActionRow';
import Section from '../../../components/Section';
import { formatShortList } from '../../../domain/formatting';
import { getRecipientName } from '../../../domain/recipients';
import { useRecipientStore } from '../../../stores';

export default function EmailSection() {
  const navigation = useNavigation();
  const recipients = useRecipientStore((state) => state.recipients);

  return (
    <Section title="Email">
      <ActionRow
        icon="people"
        title="Saved recipients"
        subtitle={formatShortList(recipients.map(getRecipientName)) || 'None yet'}
        onPress={() => navigation.navigate('Recipients')}
      />
    </Section>
  );
}
