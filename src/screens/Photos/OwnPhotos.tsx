import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import {
  listReadyPhotos,
  MAX_PHOTO_COUNT,
  type Photo,
} from '../../domain/photo';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUploadsByPhotoId } from '../../redux/slices/photosSlice';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoGallery } from './PhotoGallery';
import { RemovePhotoDialog } from './RemovePhotoDialog';
import { UploadRow } from './UploadRow';
import { useProcessingPoll } from './useProcessingPoll';

/** The photos of the user's shared record, and the controls that change them. */
export function OwnPhotos({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const { id: combinationId, photos = [] } = combination;
  const uploads = Object.values(useAppSelector(selectUploadsByPhotoId)).filter(
    upload =>
      upload.combinationId === combinationId &&
      // Sync delivers a photo even when the response to its upload was lost.
      !photos.some(photo => photo.id === upload.photoId),
  );
  const [photoIdToRemove, setPhotoIdToRemove] = useState<string>();
  const readyPhotos = listReadyPhotos(photos);
  const unreadyPhotos = photos.filter(photo => photo.status !== 'ready');
  const isFull = photos.length + uploads.length >= MAX_PHOTO_COUNT;
  useProcessingPoll(photos.some(photo => photo.status === 'processing'));

  const removeAction = {
    icon: Trash2,
    label: t('photos.remove.action'),
    onPress: setPhotoIdToRemove,
  };

  function renderUnreadyPhoto(photo: Photo) {
    const status = photo.status === 'failed' ? 'failed' : 'processing';
    return (
      <Row
        key={photo.id}
        icon={status === 'failed' ? ImageOff : Hourglass}
        isDestructive={status === 'failed'}
        label={t(`photos.${status}.title`)}
        description={t(`photos.${status}.message`)}
        trailing={
          <IconButton
            {...removeAction}
            variant="inset"
            onPress={() => setPhotoIdToRemove(photo.id)}
          />
        }
      />
    );
  }

  return (
    <Section
      title={t('photos.title')}
      footnote={t(isFull ? 'photos.full' : 'photos.hint', {
        max: MAX_PHOTO_COUNT,
      })}
    >
      {readyPhotos.length > 0 && (
        <PhotoGallery photos={readyPhotos} action={removeAction} />
      )}
      {unreadyPhotos.length + uploads.length > 0 && (
        <RowCard>
          {unreadyPhotos.map(renderUnreadyPhoto)}
          {uploads.map(upload => (
            <UploadRow key={upload.photoId} upload={upload} />
          ))}
        </RowCard>
      )}
      {!isFull && <AddPhotoButtons combinationId={combinationId} />}
      {photoIdToRemove && (
        <RemovePhotoDialog
          combinationId={combinationId}
          photoId={photoIdToRemove}
          onClose={() => setPhotoIdToRemove(undefined)}
        />
      )}
    </Section>
  );
}
