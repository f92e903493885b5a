import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../components/Icon';
import { emailSchema } from '../../domain/accountInput';
import type { SignInReason } from '../../redux/slices/accountSlice';
import { Explanation } from './Explanation';
import { PolicyLinks } from './PolicyLinks';
import { SingleFieldForm } from './SingleFieldForm';

const REASON_ICONS: Record<SignInReason, IconComponent> = {
  sync: CloudUpload,
  share: Users,
  rate: Star,
  report: Flag,
  expired: KeyRound,
};

export function ReasonExplanation({ reason }: { reason: SignInReason }) {
  const { t } = useTranslation();
  return (
    <Explanation
      icon={REASON_ICONS[reason]}
      title={t(`account.reasons.${reason}.title`)}
      message={t(`account.reasons.${reason}.message`)}
    />
  );
}

interface EmailStepProps {
  reason: SignInReason;
  defaultEmail?: string;
  onChangeEmail: (email: string) => void;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({
  reason,
  defaultEmail,
  onChangeEmail,
  onSubmit,
}: EmailStepProps) {
  const { t } = useTranslation();
  return (
    <>
      <ReasonExplanation reason={reason} />
      <SingleFieldForm
        label={t('account.signIn.email')}
        hint={t('account.signIn.emailHint')}
        schema={emailSchema}
        invalidMessage={t('account.signIn.emailInvalid')}
        submitLabel={t('account.signIn.continueWithEmail')}
        submitIcon={Mail}
        defaultValue={defaultEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onChangeText={onChangeEmail}
        onSubmit={onSubmit}
      />
      <PolicyLinks />
    </>
  );
}
