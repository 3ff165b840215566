import { displayName, type Party } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { CallButton } from './CallButton';
import { t } from './words';

interface ContactCardProps {
  party: Party;
  phone: string | null;
  conversationId: string | null;
}

export function ContactCard({ party, phone, conversationId }: ContactCardProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="md">
        <Avatar name={party.name} size={40} />
        <Text variant="heading" grow>
          {displayName(party.name)}
        </Text>
      </Row>
      <ButtonRow>
        {conversationId && (
          <Button
            kind="secondary"
            icon={MessageCircle}
            label={t('openChat')}
            small
            onPress={() => navigation.navigate('Chat', { conversationId })}
          />
        )}
        {phone && <CallButton phone={phone} small />}
      </ButtonRow>
    </Card>
  );
}
