import { useTranslation } from 'react-i18next';
import { showToast } from '../components/overlays/toast';
import { useEnvironment } from './useEnvironment';

/** Returns a function that opens `url` in the browser, or shows the failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useEnvironment().services;
  return url =>
    links
      .openUrl(url)
      .catch(() =>
        showToast({ isError: true, message: t('common.openUrlFailed') }),
      );
}
