import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../domain/accountInput';
import type { SignInReason } from '../../redux/slices/accountSlice';
import { PolicyLinks } from './PolicyLinks';
import { ReasonExplanation } from './ReasonExplanation';
import { SingleFieldForm } from './SingleFieldForm';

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
