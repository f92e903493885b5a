import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { RADII } from '../../theme/metrics';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

type PhotoGalleryProps = Pick<PhotoViewerProps, 'photos' | 'action'>;

/** Two photos a line, after a full-width one when their count is odd. */
export function PhotoGallery({ photos, action }: PhotoGalleryProps) {
  const { t } = useTranslation();
  const [openedIndex, setOpenedIndex] = useState<number>();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => {
        const isWide = index === 0 && photos.length % 2 === 1;
        return (
          <Touchable
            key={photo.id}
            aria-label={t('photos.position', {
              number: index + 1,
              total: photos.length,
            })}
            style={isWide ? styles.wideTile : styles.tile}
            onPress={() => setOpenedIndex(index)}
          >
            <PhotoImage
              path={isWide ? photo.displayPath : photo.thumbnailPath}
              variant="tile"
              style={isWide ? styles.wideImage : styles.image}
            />
          </Touchable>
        );
      })}
      {openedIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openedIndex}
          action={action}
          onClose={() => setOpenedIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 4,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  tile: { flexGrow: 1, flexBasis: '40%' },
  wideTile: { width: '100%' },
  image: { aspectRatio: 5 / 4 },
  wideImage: { aspectRatio: 3 / 2 },
});
