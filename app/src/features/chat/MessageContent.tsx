import type { Conversation, Image } from '@cake-market/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../platform/photos';
import { EnlargeablePhoto } from '../../ui/EnlargeablePhoto';
import { Stack } from '../../ui/layout';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { QuoteCard } from '../quotes/QuoteCard';
import { DesignDetailsButton } from './DesignDetailsButton';
import { RequestSummary } from './RequestSummary';
import type { TimelineItem } from './timeline';
import { t } from './words';

function PhotoContent({ image }: { image: Image | Photo }): ReactNode {
  return (
    <EnlargeablePhoto photos={[{ image }]} label={t('openPhoto')}>
      <Picture image={image} description={t('type.image')} style={styles.photo} />
    </EnlargeablePhoto>
  );
}

interface MessageContentProps {
  content: TimelineItem['content'];
  conversation: Conversation;
}

export function MessageContent({ content, conversation }: MessageContentProps): ReactNode {
  switch (content.type) {
    case 'text':
      return <Text selectable>{content.body}</Text>;
    case 'image':
      return content.image && <PhotoContent image={content.image} />;
    case 'design':
      return (
        content.design && (
          <Stack>
            <RequestSummary design={content.design} request={content} />
            {'id' in content && <DesignDetailsButton design={content.design} />}
          </Stack>
        )
      );
    case 'quote':
      return content.quoteId && <QuoteCard quoteId={content.quoteId} conversation={conversation} />;
    default:
      return (
        <Stack gap="none">
          <Text variant="label" color="muted">
            {t(`type.${content.type}`)}
          </Text>
          {content.body ? <Text selectable>{content.body}</Text> : null}
        </Stack>
      );
  }
}

const styles = StyleSheet.create({ photo: { width: 230, height: 230, borderRadius: radius.md } });
