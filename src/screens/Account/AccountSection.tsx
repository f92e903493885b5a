import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { LinkRow } from '../../components/rows/Row';
import { Section } from '../../components/Section';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { requireSignIn } from '../../redux/account/accountThunks';
import { selectUser } from '../../redux/slices/accountSlice';
import { selectForeignCombinationCount } from '../../redux/sync/syncSelectors';
import type { User } from '../../services/api/types';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ProfileRow } from './ProfileRow';
import { ReasonExplanation } from './ReasonExplanation';
import { RejectedChanges } from './RejectedChanges';
import { SignOutDialog } from './SignOutDialog';
import { SyncStatusRow } from './SyncStatusRow';

function SignedOutAccount() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card>
      <ReasonExplanation reason="sync" />
      <Button
        isCompact
        label={t('account.signIn.title')}
        onPress={() => dispatch(requireSignIn('sync'))}
      />
    </Card>
  );
}

function SignedInAccount({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const foreignCount = useAppSelector(selectForeignCombinationCount);
  const [dialog, setDialog] = useState<'signOut' | 'delete'>();
  const closeDialog = () => setDialog(undefined);
  return (
    <>
      <RowCard>
        <ProfileRow user={user} />
        <SyncStatusRow />
      </RowCard>
      <RejectedChanges />
      {foreignCount > 0 && (
        <Banner message={t('account.sync.foreign', { count: foreignCount })} />
      )}
      <RowCard>
        {user.isCurator && (
          <LinkRow
            icon={BookOpen}
            label={t('account.catalogueAdmin')}
            onPress={() => navigation.navigate('CatalogueAdmin')}
          />
        )}
        {user.isCurator && (
          <LinkRow
            icon={Flag}
            label={t('account.reports')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
        <LinkRow
          icon={Ban}
          label={t('account.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <LinkRow
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={() => setDialog('signOut')}
        />
        <LinkRow
          isDestructive
          icon={Trash2}
          label={t('account.delete.action')}
          onPress={() => setDialog('delete')}
        />
      </RowCard>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteAccountDialog onClose={closeDialog} />}
    </>
  );
}

/** The account and its sync status, for Settings. */
export function AccountSection() {
  const { t } = useTranslation();
  const user = useAppSelector(selectUser);
  return (
    <Section title={t('account.title')}>
      {user ? <SignedInAccount user={user} /> : <SignedOutAccount />}
    </Section>
  );
}
