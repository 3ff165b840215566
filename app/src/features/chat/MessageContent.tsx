import type { Conversation, Image } from '@cake-market/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Photo } from '../../platform/photos';
import { Stack } from '../../ui/layout';
import { PhotoViewer } from '../../ui/PhotoViewer';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { QuoteCard } from '../quotes/QuoteCard';
import { DesignDetailsButton } from './DesignDetailsButton';
import { RequestSummary } from './RequestSummary';
import type { TimelineItem } from './timeline';
import { t } from './words';

function PhotoContent({ image }: { image: Image | Photo }): ReactNode {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <Touchable aria-label={t('openPhoto')} onPress={() => setViewerIndex(0)}>
        <Picture image={image} description={t('type.image')} style={styles.photo} />
      </Touchable>
      <PhotoViewer photos={[{ image }]} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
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
