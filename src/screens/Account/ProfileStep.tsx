import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useAppDispatch } from '../../hooks/useAppStore';
import { updateProfile } from '../../redux/account/accountThunks';
import { DisplayNameForm } from './DisplayNameForm';
import { Explanation } from './Explanation';
import { PolicyLinks } from './PolicyLinks';

/** A new account chooses its name and accepts the community terms. */
export function ProfileStep() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <>
      <Explanation
        icon={UserRound}
        title={t('account.profile.welcome')}
        message={t('account.profile.welcomeMessage')}
      />
      <DisplayNameForm
        submitLabel={t('account.profile.agree')}
        onSubmit={displayName =>
          dispatch(updateProfile({ displayName, termsAccepted: true }))
        }
      >
        <Card isTinted>
          <AppText variant="caption">{t('account.profile.terms')}</AppText>
        </Card>
      </DisplayNameForm>
      <PolicyLinks />
    </>
  );
}
