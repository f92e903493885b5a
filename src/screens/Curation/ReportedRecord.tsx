import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { FilmSummary } from '../../components/combination/FilmSummary';
import { Touchable } from '../../components/Touchable';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { listReadyPhotos } from '../../domain/photo';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import type { Report } from '../../services/api/curationApi';
import { PhotoGallery } from '../Photos/PhotoGallery';

/** What a report is about: the record, its notes and its photos. */
export function ReportedRecord({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const openDetail = useOpenDetail();
  const { combination, photoId } = report;
  const photos = listReadyPhotos(combination.photos);
  const reportedPhotos = photos.filter(({ id }) => id === photoId);
  const otherPhotos = photos.filter(({ id }) => id !== photoId);

  return (
    <>
      <Touchable style={styles.summary} onPress={() => openDetail(combination)}>
        <FilmSummary
          manufacturer={combination.manufacturer}
          ei={combination.ei}
          title={formatFilmName(combination)}
          subtitle={formatDeveloperWithLetter(combination)}
          time={formatDuration(combination.baseSeconds)}
          temperature={formatTemperature(combination.baseTempC)}
          tags={
            combination.authorName
              ? [t('curation.reports.author', { name: combination.authorName })]
              : []
          }
        />
      </Touchable>
      {combination.notes !== '' && (
        <AppText variant="caption" color="secondaryText">
          {combination.notes}
        </AppText>
      )}
      {photoId !== undefined && (
        <AppText variant="control" color="error">
          {t(
            reportedPhotos.length > 0
              ? 'curation.reports.reportedPhoto'
              : 'curation.reports.removedPhoto',
          )}
        </AppText>
      )}
      {reportedPhotos.length > 0 && <PhotoGallery photos={reportedPhotos} />}
      {photoId !== undefined && otherPhotos.length > 0 && (
        <AppText variant="control">{t('curation.reports.otherPhotos')}</AppText>
      )}
      {otherPhotos.length > 0 && <PhotoGallery photos={otherPhotos} />}
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: 10 } });
