import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { LoadingRows } from '../../components/LoadingRows';
import { showToast } from '../../components/overlays/toast';
import { Row } from '../../components/rows/Row';
import { ScrollScreen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useRequest } from '../../hooks/useRequest';
import {
  fetchBlockedMembers,
  unblockMember,
} from '../../redux/community/moderationThunks';
import type { ApiSchemas } from '../../services/api/types';
import { RequestFailure } from './RequestFailure';

type Member = ApiSchemas['BlockedUser'];

interface MemberRowProps {
  member: Member;
  onUnblocked: () => void;
}

function MemberRow({ member, onUnblocked }: MemberRowProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = member.displayName;
  const { sendRequest, isBusy, errorMessage } = useRequest(async () => {
    await dispatch(unblockMember(member.id));
    showToast({ message: t('community.blocked.unblocked', { name }) });
    onUnblocked();
  });
  return (
    <Row
      icon={UserX}
      label={name}
      description={errorMessage}
      control={
        <Button
          isCompact
          variant="secondary"
          label={t('community.blocked.unblock')}
          aria-label={`${t('community.blocked.unblock')}: ${name}`}
          isBusy={isBusy}
          onPress={() => sendRequest()}
        />
      }
    />
  );
}

export function BlockedMembersScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [members, setMembers] = useState<Member[]>();
  const [error, setError] = useState<unknown>();

  const loadMembers = useCallback(() => {
    setError(undefined);
    dispatch(fetchBlockedMembers()).then(setMembers, setError);
  }, [dispatch]);
  useEffect(loadMembers, [loadMembers]);

  function renderContent() {
    if (error !== undefined) {
      return (
        <RequestFailure
          error={error}
          offlineMessage={t('community.offline.blocked')}
          onRetry={loadMembers}
        />
      );
    }
    if (!members) {
      return <LoadingRows />;
    }
    if (members.length === 0) {
      return (
        <EmptyState
          icon={UserCheck}
          title={t('community.blocked.emptyTitle')}
          message={t('community.blocked.emptyMessage')}
        />
      );
    }
    return (
      <>
        <AppText color="secondaryText">
          {t('community.blocked.message')}
        </AppText>
        <RowCard>
          {members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              onUnblocked={() =>
                setMembers(current => current?.filter(item => item !== member))
              }
            />
          ))}
        </RowCard>
      </>
    );
  }

  return (
    <ScrollScreen header={<StackHeader title={t('account.blockedMembers')} />}>
      {renderContent()}
    </ScrollScreen>
  );
}
