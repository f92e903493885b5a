import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { TextField } from '../../components/fields/TextField';
import { Sheet } from '../../components/overlays/Sheet';
import { showToast } from '../../components/overlays/toast';
import { OptionRow } from '../../components/rows/OptionRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { reportCombination } from '../../redux/community/moderationThunks';
import type { ApiSchemas } from '../../services/api/types';

type ReportReason = ApiSchemas['ReportReason'];

const REASONS: ReportReason[] = [
  'dangerous',
  'spam',
  'offensive',
  'copyright',
  'other',
];
const MAX_COMMENT_LENGTH = 500;

interface ReportSheetProps {
  combinationId: string;
  /** Reports this photo of the record. */
  photoId?: string;
  onClose: () => void;
}

export function ReportSheet({
  combinationId,
  photoId,
  onClose,
}: ReportSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reason, setReason] = useState<ReportReason>();
  const [comment, setComment] = useState('');
  const { sendRequest, isBusy, errorMessage } = useRequest(
    async (input: ApiSchemas['ReportInput']) => {
      await dispatch(reportCombination(combinationId, input));
      onClose();
      showToast({ message: t('community.report.sent') });
    },
  );

  return (
    <Sheet
      title={t('community.report.title')}
      onClose={onClose}
      footer={
        <>
          {errorMessage && <Banner tone="error" message={errorMessage} />}
          <Button
            label={t('community.report.send')}
            disabled={reason === undefined}
            isBusy={isBusy}
            onPress={() =>
              reason &&
              sendRequest({ reason, comment: comment.trim(), photoId })
            }
          />
        </>
      }
    >
      <AppText color="secondaryText">{t('community.report.message')}</AppText>
      <RowCard>
        {REASONS.map(option => (
          <OptionRow
            key={option}
            label={t(`community.report.reasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </RowCard>
      <TextField
        multiline
        label={t('community.report.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
    </Sheet>
  );
}
