import type { PortfolioItem } from '@cake-market/contract';
import Cake from 'lucide-react-native/icons/cake';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOptionalUser } from '../../../platform/currentUser';
import { Button } from '../../../ui/Button';
import { Section } from '../../../ui/layout';
import { Loaded } from '../../../ui/Loaded';
import { PhotoViewer } from '../../../ui/PhotoViewer';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { radius } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useStartDesign } from '../../designs/useStartDesign';
import { usePortfolio } from '../queries';
import { t } from '../words';
import { Grid } from './Grid';

function GalleryGrid({ bakerId, items }: { bakerId: string; items: PortfolioItem[] }): ReactNode {
  const isCustomer = useOptionalUser()?.role === 'customer';
  const startDesign = useStartDesign(bakerId);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  function startSimilarDesign({ image }: PortfolioItem): void {
    setOpenIndex(null);
    startDesign({ referencePhotos: [image] });
  }

  return (
    <>
      <Grid
        items={items}
        columnCount={3}
        renderItem={({ image, caption }, index) => (
          <Touchable
            aria-label={caption || t('portfolio.photo', { position: index + 1 })}
            onPress={() => setOpenIndex(index)}
            style={styles.tile}
          >
            <Picture image={image} description="" style={styles.tile} />
          </Touchable>
        )}
      />
      <PhotoViewer
        photos={items}
        index={openIndex}
        onClose={() => setOpenIndex(null)}
        renderAction={(item) =>
          isCustomer && (
            <Button
              icon={Cake}
              label={t('portfolio.makeSimilar')}
              onPress={() => startSimilarDesign(item)}
            />
          )
        }
      />
    </>
  );
}

export function PortfolioGallery({ bakerId }: { bakerId: string }): ReactNode {
  const query = usePortfolio(bakerId);
  return (
    <Section title={t('portfolio.title')}>
      <Loaded query={query}>
        {(items) =>
          items.length ? (
            <GalleryGrid bakerId={bakerId} items={items} />
          ) : (
            <Text color="muted">{t('portfolio.none')}</Text>
          )
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { width: '100%', aspectRatio: 1, borderRadius: radius.md },
});
