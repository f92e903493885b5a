import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useEnvironment } from '../../hooks/useEnvironment';
import { sendSignInCode, signIn } from '../../redux/account/accountThunks';
import {
  selectSignInPrompt,
  selectUser,
  signInDismissed,
} from '../../redux/slices/accountSlice';
import { CodeStep, type SentCode } from './CodeStep';
import { EmailStep } from './EmailStep';
import { ProfileStep } from './ProfileStep';

/**
 * Opened by `requireSignIn` and by a 401, but never while `isSuspended`. It
 * stays mounted, so that closing it by accident loses neither address nor step.
 */
export function SignInSheet({ isSuspended }: { isSuspended: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useEnvironment().services;
  const prompt = useAppSelector(selectSignInPrompt);
  const user = useAppSelector(selectUser);
  const [typedEmail, setTypedEmail] = useState<string>();
  const [sentCode, setSentCode] = useState<SentCode>();

  if (!prompt || isSuspended) {
    return null;
  }

  async function sendCode(email: string, isResent = false): Promise<void> {
    await dispatch(sendSignInCode(email));
    setTypedEmail(email);
    setSentCode({ email, isResent, sentAtMs: clock.getNowMs() });
  }

  async function submitCode(email: string, code: string): Promise<void> {
    await dispatch(signIn(email, code));
    setTypedEmail(undefined);
    setSentCode(undefined);
  }

  return (
    <Sheet
      title={t(user ? 'account.profile.title' : 'account.signIn.title')}
      onClose={() => dispatch(signInDismissed())}
    >
      {user && <ProfileStep />}
      {!user && sentCode && (
        <CodeStep
          key={sentCode.sentAtMs}
          sentCode={sentCode}
          onSubmit={code => submitCode(sentCode.email, code)}
          onResend={() => sendCode(sentCode.email, true)}
          onChangeAddress={() => setSentCode(undefined)}
        />
      )}
      {!user && !sentCode && (
        <EmailStep
          reason={prompt.reason}
          defaultEmail={typedEmail ?? prompt.email}
          onChangeEmail={setTypedEmail}
          onSubmit={sendCode}
        />
      )}
    </Sheet>
  );
}
