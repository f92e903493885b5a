import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowCard } from '../../components/Card';
import { ConfirmDialog } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/toast';
import { LinkRow, Row } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import type { Combination } from '../../domain/combination';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useRequest } from '../../hooks/useRequest';
import { requireSignIn } from '../../redux/account/accountThunks';
import { blockMember } from '../../redux/community/moderationThunks';
import { selectCanRespond } from '../../redux/community/selectors';
import { ReportSheet } from '../Community/ReportSheet';

interface BlockDialogProps {
  userId: string;
  name: string;
  onClose: () => void;
}

function BlockDialog({ userId, name, onClose }: BlockDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sendRequest, isBusy, errorMessage } = useRequest(async () => {
    await dispatch(blockMember(userId));
    onClose();
    navigation.goBack();
    showToast({ message: t('community.block.done', { name }) });
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('community.block.title', { name })}
      message={t('community.block.message')}
      confirmLabel={t('community.block.confirm')}
      isBusy={isBusy}
      onConfirm={() => sendRequest()}
      onClose={onClose}
    >
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </ConfirmDialog>
  );
}

/** The author of a community record, with Report and Block. */
export function AuthorSection({ combination }: { combination: Combination }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useFormatters();
  const { id, ownerId, authorName: name, useCount, updatedAt } = combination;
  const canRespond = useAppSelector(state =>
    selectCanRespond(state, combination),
  );
  const [overlay, setOverlay] = useState<'report' | 'block'>();
  const closeOverlay = () => setOverlay(undefined);

  function openOverlay(kind: 'report' | 'block'): void {
    dispatch(requireSignIn('report', () => setOverlay(kind)));
  }

  if (ownerId === null || name === undefined) {
    return null;
  }
  const details = [
    t('detail.author.updated', { date: formatDate(updatedAt) }),
    useCount > 0 && t('community.uses', { count: useCount }),
  ];
  return (
    <Section title={t('detail.author.title')}>
      <RowCard>
        <Row
          icon={UserRound}
          label={name}
          description={details.filter(Boolean).join(' · ')}
        />
        {canRespond && (
          <LinkRow
            icon={Flag}
            label={t('community.report.open')}
            onPress={() => openOverlay('report')}
          />
        )}
        {canRespond && (
          <LinkRow
            isDestructive
            icon={Ban}
            label={t('community.block.open')}
            onPress={() => openOverlay('block')}
          />
        )}
      </RowCard>
      {overlay === 'report' && (
        <ReportSheet combinationId={id} onClose={closeOverlay} />
      )}
      {overlay === 'block' && (
        <BlockDialog userId={ownerId} name={name} onClose={closeOverlay} />
      )}
    </Section>
  );
}
