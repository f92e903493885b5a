import { StyleSheet, View } from 'react-native';
import { listReadyPhotos, type Photo } from '../../domain/photo';
import { PhotoImage } from './PhotoImage';

/** A strip of a record's photos, for a list row. Empty without any. */
export function PhotoThumbnails({ photos }: { photos?: Photo[] }) {
  const readyPhotos = listReadyPhotos(photos);
  if (readyPhotos.length === 0) {
    return null;
  }
  return (
    <View testID="photo-thumbnails" style={styles.strip}>
      {readyPhotos.map(photo => (
        <PhotoImage
          key={photo.id}
          path={photo.thumbnailPath}
          variant="thumbnail"
          style={styles.thumbnail}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 6 },
  thumbnail: { width: 84, height: 56, flexShrink: 1, borderRadius: 10 },
});
