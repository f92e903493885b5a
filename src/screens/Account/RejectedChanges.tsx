import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { formatCombinationTitle } from '../../domain/combinationLabels';
import { findRecord } from '../../domain/recordTable';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import { discardEntry } from '../../redux/sync/queueThunks';
import {
  hasIdConflict,
  recreateConflictingRecords,
} from '../../redux/sync/recreateRecords';
import { selectPendingChanges } from '../../redux/sync/syncSelectors';
import type { RootState } from '../../redux/types';
import {
  getEntryKey,
  type Operation,
  type QueueEntry,
  type Rejection,
} from '../../services/sync/queueEntry';
import { describeRejection } from './describeRejection';

const COLLAPSED_COUNT = 3;

type RejectedEntry = QueueEntry & { rejection: Rejection };

function selectRecordTitle({ personal }: RootState, operation: Operation) {
  if (operation.kind === 'rating') {
    return operation.title;
  }
  const combination = findRecord(personal.combinations, operation.recordId);
  return combination
    ? formatCombinationTitle(combination)
    : personal.schemes[operation.recordId]?.name;
}

function RejectedChange({ entry }: { entry: RejectedEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { operation, rejection } = entry;
  const { kind, recordId } = operation;
  const title = useAppSelector(state => selectRecordTitle(state, operation));
  const isIdConflict = hasIdConflict(entry);
  const remedy = useRequest(() =>
    dispatch(isIdConflict ? recreateConflictingRecords() : discardEntry(entry)),
  );
  const needsEditing =
    !isIdConflict && (kind === 'combination' || kind === 'scheme');
  const cause = isIdConflict
    ? t('account.rejected.idConflict')
    : describeRejection(rejection, t);

  function openRecord(): void {
    if (kind === 'scheme') {
      navigation.navigate('SchemeEditor', { schemeId: recordId });
    } else {
      navigation.navigate('Detail', { combinationId: recordId });
    }
  }

  return (
    <Banner
      tone="error"
      title={t(`account.rejected.titles.${kind}`, { title })}
      message={remedy.errorMessage ?? cause}
      action={
        needsEditing
          ? { label: t('account.rejected.open'), onPress: openRecord }
          : {
              label: t(
                isIdConflict ? 'account.rejected.keepAsMine' : 'common.dismiss',
              ),
              onPress: () => remedy.sendRequest(),
            }
      }
    />
  );
}

/** Lists each change that the server refused, with its cause. */
export function RejectedChanges() {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = useAppSelector(selectPendingChanges).filter(
    (entry): entry is RejectedEntry => entry.rejection !== undefined,
  );
  const shownEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_COUNT);
  return (
    <>
      {shownEntries.map(entry => (
        <RejectedChange key={getEntryKey(entry)} entry={entry} />
      ))}
      {shownEntries.length < entries.length && (
        <Button
          isCompact
          variant="plain"
          label={t('account.rejected.showAll', { total: entries.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
