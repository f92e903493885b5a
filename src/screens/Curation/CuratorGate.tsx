import ShieldX from 'lucide-react-native/icons/shield-x';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectIsCurator } from '../../redux/slices/accountSlice';

/** Replaces a screen when the session or the curator flag ends while it is open. */
export function CuratorGate({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const isCurator = useAppSelector(selectIsCurator);
  return isCurator ? (
    children
  ) : (
    <ScrollScreen header={<StackHeader title={title} />}>
      <EmptyState
        icon={ShieldX}
        title={t('curation.restricted.title')}
        message={t('curation.restricted.message')}
      />
    </ScrollScreen>
  );
}
