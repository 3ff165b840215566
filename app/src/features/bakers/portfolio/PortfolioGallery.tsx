import type { Baker, PortfolioItem } from '@cake-market/contract';
import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { useOptionalUser } from '../../../platform/currentUser';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EnlargeablePhoto } from '../../../ui/EnlargeablePhoto';
import { Grid } from '../../../ui/Grid';
import { Icon } from '../../../ui/Icon';
import { Section, Stack } from '../../../ui/layout';
import { Loaded, Spinner } from '../../../ui/Loaded';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { radius, space, useIsWide } from '../../../ui/theme';
import { NEW_DESIGN_ID } from '../../designs/routes';
import { COLLAGE_PHOTO_COUNT, PhotoCollage } from '../PhotoCollage';
import { usePortfolio } from '../queries';
import { t } from '../words';

interface PortfolioPhotoProps {
  baker: Baker;
  items: PortfolioItem[];
  item: PortfolioItem;
  style: ViewStyle;
}

function PortfolioPhoto({ baker, items, item, style }: PortfolioPhotoProps): ReactNode {
  const isCustomer = useOptionalUser()?.role === 'customer';
  const canRequest = isCustomer && baker.takesNewBusiness && !baker.isPaused;
  const index = items.indexOf(item);
  const navigation = useNavigation();

  function renderMakeSimilarButton({ image }: PortfolioItem, closeViewer: () => void): ReactNode {
    function startSimilarDesign(): void {
      closeViewer();
      navigation.navigate('Builder', {
        designId: NEW_DESIGN_ID,
        bakerId: baker.id,
        portfolioImageId: image.id,
      });
    }
    return <Button icon={Cake} label={t('portfolio.makeSimilar')} onPress={startSimilarDesign} />;
  }

  return (
    <EnlargeablePhoto
      photos={items}
      index={index}
      label={item.caption || t('portfolio.photo', { position: index + 1 })}
      renderAction={canRequest ? renderMakeSimilarButton : undefined}
      style={style}
    >
      <Picture
        image={item.image}
        description=""
        full={index === 0}
        style={StyleSheet.absoluteFill}
      />
    </EnlargeablePhoto>
  );
}

/** The newest photos, at the top of a baker's page. */
export function PortfolioCover({ baker }: { baker: Baker }): ReactNode {
  const query = usePortfolio(baker.id);
  return (
    <Card flush style={query.data?.length === 0 && styles.emptyCover}>
      <Loaded
        query={query}
        placeholder={
          <PhotoCollage>
            <Spinner />
          </PhotoCollage>
        }
      >
        {(items) =>
          items.length ? (
            <PhotoCollage>
              {items.slice(0, COLLAGE_PHOTO_COUNT).map((item) => (
                <PortfolioPhoto
                  key={item.id}
                  baker={baker}
                  items={items}
                  item={item}
                  style={styles.coverPhoto}
                />
              ))}
            </PhotoCollage>
          ) : (
            <Stack gap="sm" align="center" style={styles.noPhotos}>
              <Icon glyph={Cake} size={36} color="outline" />
              <Text color="muted">{t('portfolio.none')}</Text>
            </Stack>
          )
        }
      </Loaded>
    </Card>
  );
}

/** The photos that `PortfolioCover` omits. */
export function PortfolioGallery({ baker }: { baker: Baker }): ReactNode {
  const isWide = useIsWide();
  const items = usePortfolio(baker.id).data ?? [];
  if (items.length <= COLLAGE_PHOTO_COUNT) return null;
  return (
    <Section title={t('portfolio.more')}>
      <Grid columnCount={isWide ? 6 : 3}>
        {items.slice(COLLAGE_PHOTO_COUNT).map((item) => (
          <PortfolioPhoto
            key={item.id}
            baker={baker}
            items={items}
            item={item}
            style={styles.tile}
          />
        ))}
      </Grid>
    </Section>
  );
}

const styles = StyleSheet.create({
  coverPhoto: { flex: 1 },
  emptyCover: { flexGrow: 1, justifyContent: 'center' },
  noPhotos: { padding: space.xl },
  tile: { width: '100%', aspectRatio: 1, borderRadius: radius.md },
});
