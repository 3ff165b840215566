import { displayName, formatPhone, type RiderLink } from '@cake-market/contract';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { PropsWithChildren, ReactNode } from 'react';
import { ActionIconButton } from '../../ui/ActionButton';
import { Avatar } from '../../ui/Avatar';
import { ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme';
import { CallButton } from '../orders/CallButton';
import { deleteLink } from './queries';
import { t } from './words';

/** A linked rider or baker. `children` are extra buttons beside Call. */
export function LinkCard({ link, children }: PropsWithChildren<{ link: RiderLink }>): ReactNode {
  const isLargeText = useIsLargeText();
  const name = displayName(link.name);
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && <Avatar name={link.name} />}
        <Stack gap="none" grow>
          <Row wrap>
            <Text variant="strong">{name}</Text>
            {link.away && <Tag tone="warning" label={t('link.away')} />}
          </Row>
          {link.phone ? <Text color="muted">{formatPhone(link.phone)}</Text> : null}
        </Stack>
        <ActionIconButton
          icon={UserRoundMinus}
          color="danger"
          label={t('link.unlinkNamed', { name })}
          confirmation={{
            title: t('link.unlink.title', { name }),
            body: t('link.unlink.body'),
            confirmLabel: t('link.unlink'),
            danger: true,
          }}
          action={() => deleteLink({ userId: link.id })}
        />
      </Row>
      <ButtonRow>
        {link.phone ? <CallButton small phone={link.phone} /> : null}
        {children}
      </ButtonRow>
    </Card>
  );
}
