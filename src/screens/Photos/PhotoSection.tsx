import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import { listReadyPhotos, type Photo } from '../../domain/photo';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectUserId } from '../../redux/slices/accountSlice';
import { OwnPhotos } from './OwnPhotos';
import { PhotoGallery } from './PhotoGallery';

interface PhotoSectionProps {
  combination: Combination;
  /** The latest photos of another member's record. */
  photos?: Photo[];
  onReport: (photoId: string) => void;
}

/** Detail's gallery. Only a shared record has photos. */
export function PhotoSection({
  combination,
  photos,
  onReport,
}: PhotoSectionProps) {
  const { t } = useTranslation();
  const userId = useAppSelector(selectUserId);
  const readyPhotos = listReadyPhotos(photos);

  if (!combination.shared) {
    return null;
  }
  if (combination.ownerId === userId) {
    return <OwnPhotos combination={combination} />;
  }
  return (
    readyPhotos.length > 0 && (
      <Section title={t('photos.title')}>
        <PhotoGallery
          photos={readyPhotos}
          action={{ icon: Flag, label: t('photos.report'), onPress: onReport }}
        />
      </Section>
    )
  );
}
