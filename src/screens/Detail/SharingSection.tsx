import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { showErrorToast } from '../../components/overlays/showErrorToast';
import { Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { requireSignIn } from '../../redux/account/accountThunks';
import { setCombinationShared } from '../../redux/sync/queueThunks';
import { selectPendingShare } from '../../redux/sync/syncSelectors';
import { QueueStatus } from './QueueStatus';

/** Renders nothing unless the record is the user's own. */
export function SharingSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, source, shared, useCount } = combination;
  const pendingShare = useAppSelector(state => selectPendingShare(state, id));
  const shouldShare = !(pendingShare ?? shared);

  function toggleSharing(): void {
    dispatch(setCombinationShared(id, shouldShare)).catch(error =>
      showErrorToast(error, t),
    );
  }

  if (source !== 'mine') {
    return null;
  }
  const visibility = shared ? 'shared' : 'private';
  return (
    <Section title={t('common.tabs.Community')}>
      <Card style={styles.card}>
        <Row
          icon={shared ? Globe : Lock}
          label={t(`detail.sharing.${visibility}.title`)}
          description={t(`detail.sharing.${visibility}.message`)}
          value={
            useCount > 0 ? t('community.uses', { count: useCount }) : undefined
          }
        />
        <QueueStatus kind="share" combinationId={id} />
        <Button
          isCompact
          variant="secondary"
          label={t(
            shouldShare ? 'detail.sharing.share' : 'detail.sharing.unshare',
          )}
          onPress={() => dispatch(requireSignIn('share', toggleSharing))}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: 8, paddingTop: 6 } });
