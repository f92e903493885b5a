import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch } from '../../hooks/useAppStore';
import { uploadPhoto } from '../../redux/photos/photoThunks';
import {
  type PhotoUpload,
  uploadRemoved,
} from '../../redux/slices/photosSlice';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';

function UploadProgress({ progress }: Pick<PhotoUpload, 'progress'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const label = t('photos.uploading', { percent });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.texts}
    >
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

/** A photo on its way to the server, or the reason why it did not arrive. */
export function UploadRow({ upload }: { upload: PhotoUpload }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const dispatch = useAppDispatch();
  const { image, failure } = upload;
  return (
    <View style={styles.upload}>
      <View style={styles.line}>
        {!isLargeText && (
          <Image
            aria-hidden
            accessibilityIgnoresInvertColors
            source={{ uri: image.uri }}
            style={styles.preview}
          />
        )}
        {failure ? (
          <>
            <View role="alert" style={styles.texts}>
              <AppText variant="label" color="error">
                {t('photos.uploadFailed')}
              </AppText>
              <AppText variant="caption" color="secondaryText">
                {failure.message}
              </AppText>
            </View>
            <IconButton
              icon={X}
              variant="inset"
              label={t('photos.discardUpload')}
              onPress={() => dispatch(uploadRemoved(upload.photoId))}
            />
          </>
        ) : (
          <UploadProgress progress={upload.progress} />
        )}
      </View>
      {failure?.isRetryable && (
        <Button
          isCompact
          variant="secondary"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => dispatch(uploadPhoto(upload, image))}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    upload: { gap: 10, paddingVertical: 12 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    preview: {
      width: 36,
      height: 36,
      borderRadius: RADII.chip,
      backgroundColor: colors.track,
    },
    texts: { flex: 1, gap: 2 },
    track: {
      height: 6,
      marginTop: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.track,
      overflow: 'hidden',
    },
    bar: { height: '100%', backgroundColor: colors.accent },
  }),
);
