import type { PortfolioItem } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOptionalUser } from '../../../platform/currentUser';
import { Button } from '../../../ui/Button';
import { EnlargeablePhoto } from '../../../ui/EnlargeablePhoto';
import { Section } from '../../../ui/layout';
import { Loaded } from '../../../ui/Loaded';
import { Text } from '../../../ui/Text';
import { radius } from '../../../ui/theme';
import { NEW_DESIGN_ID } from '../../designs/routes';
import { usePortfolio } from '../queries';
import { t } from '../words';
import { Grid } from './Grid';

function GalleryGrid({ bakerId, items }: { bakerId: string; items: PortfolioItem[] }): ReactNode {
  const isCustomer = useOptionalUser()?.role === 'customer';
  const navigation = useNavigation();

  function renderMakeSimilarButton({ image }: PortfolioItem, closeViewer: () => void): ReactNode {
    function startSimilarDesign(): void {
      closeViewer();
      navigation.navigate('Builder', {
        designId: NEW_DESIGN_ID,
        bakerId,
        portfolioImageId: image.id,
      });
    }
    return <Button icon={Cake} label={t('portfolio.makeSimilar')} onPress={startSimilarDesign} />;
  }

  return (
    <Grid
      items={items}
      columnCount={3}
      renderItem={({ caption }, index) => (
        <EnlargeablePhoto
          photos={items}
          index={index}
          label={caption || t('portfolio.photo', { position: index + 1 })}
          renderAction={isCustomer ? renderMakeSimilarButton : undefined}
          style={styles.tile}
        />
      )}
    />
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
