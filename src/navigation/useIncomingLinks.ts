import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/overlays/toast';
import { parseCombinationLink } from '../domain/combinationLink';
import { useEnvironment } from '../hooks/useEnvironment';
import type { RootStackParamList } from './routes';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** Pushes Detail, so that an open form stays beneath it with its input. */
function openDetail(navigation: Navigation, combinationId: string): void {
  const route = navigation.getCurrentRoute();
  const isShown =
    route?.name === 'Detail' && route.params.combinationId === combinationId;
  if (!isShown) {
    navigation.dispatch(StackActions.push('Detail', { combinationId }));
  }
}

/**
 * Opens the record that a link names, at launch and while the app runs. While
 * `isSuspended`, the latest link waits.
 */
export function useIncomingLinks(
  navigation: Navigation,
  isSuspended: boolean,
): void {
  const { t } = useTranslation();
  const { links } = useEnvironment().services;
  const [pendingUrl, setPendingUrl] = useState<string>();

  useEffect(() => {
    links.getInitialUrl().then(
      url => url && setPendingUrl(url),
      // The app then starts as it does without a link.
      () => undefined,
    );
    return links.subscribe(setPendingUrl);
  }, [links]);

  useEffect(() => {
    if (pendingUrl === undefined || isSuspended) {
      return;
    }
    setPendingUrl(undefined);
    const combinationId = parseCombinationLink(pendingUrl);
    if (combinationId === undefined) {
      showToast({ isError: true, message: t('photos.invalidLink') });
    } else {
      openDetail(navigation, combinationId);
    }
  }, [pendingUrl, isSuspended, navigation, t]);
}
