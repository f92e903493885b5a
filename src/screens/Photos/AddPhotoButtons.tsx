import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { isPhotoTooLarge, MAX_PHOTO_MEGABYTES } from '../../domain/photo';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { uploadPhoto } from '../../redux/photos/photoThunks';
import { createId } from '../../services/ids';

export function AddPhotoButtons({ combinationId }: { combinationId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { imagePicker } = useEnvironment().services;
  const [refusal, setRefusal] = useState<string>();

  async function addPhoto(source: 'library' | 'camera'): Promise<void> {
    setRefusal(undefined);
    const result = await imagePicker.pickImage(source);
    if (result.status === 'cancelled') {
      return;
    }
    if (result.status !== 'picked') {
      setRefusal(t(`photos.${source}.${result.status}`));
    } else if (isPhotoTooLarge(result.image.byteCount)) {
      setRefusal(t('photos.tooLarge', { megabytes: MAX_PHOTO_MEGABYTES }));
    } else {
      dispatch(
        uploadPhoto({ combinationId, photoId: createId() }, result.image),
      );
    }
  }

  return (
    <>
      {refusal && <Banner tone="error" message={refusal} />}
      <View style={styles.buttons}>
        <Button
          isCompact
          variant="secondary"
          icon={Images}
          label={t('photos.library.action')}
          style={styles.button}
          onPress={() => addPhoto('library')}
        />
        <Button
          isCompact
          variant="secondary"
          icon={Camera}
          label={t('photos.camera.action')}
          style={styles.button}
          onPress={() => addPhoto('camera')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
});
