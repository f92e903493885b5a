import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlays/toast';
import { formatCalendarDate } from '../../domain/calendarDate';
import { useEnvironment } from '../../hooks/useEnvironment';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

/** Returns a function that saves a file such as `wetside-log-2027-01-10.csv`. */
export function useSaveFile() {
  const { t } = useTranslation();
  const { files, clock } = useEnvironment().services;
  return async function saveFile(
    baseName: string,
    extension: keyof typeof MIME_TYPES,
    text: string,
  ): Promise<void> {
    const date = formatCalendarDate(clock.getNowMs());
    const name = `wetside-${baseName}-${date}.${extension}`;
    if (await files.saveFile({ name, mimeType: MIME_TYPES[extension], text })) {
      showToast({ message: t('backup.fileSaved') });
    }
  };
}
