import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { signInCodeSchema } from '../../domain/accountInput';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useRequest } from '../../hooks/useRequest';
import { FONTS } from '../../theme/typography';
import { Explanation } from './Explanation';
import { SingleFieldForm } from './SingleFieldForm';

const RESEND_DELAY_MS = 30_000;

export interface SentCode {
  email: string;
  sentAtMs: number;
  isResent: boolean;
}

interface CodeStepProps {
  sentCode: SentCode;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeAddress: () => void;
}

function useSecondsUntil(dueAtMs: number): number {
  const { clock } = useEnvironment().services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(() => {
    let cancelTick = () => {};
    function updateTime(): void {
      setNowMs(clock.getNowMs());
      if (clock.getNowMs() < dueAtMs) {
        cancelTick = clock.scheduleTimeout(updateTime, 1000);
      }
    }
    updateTime();
    return () => cancelTick();
  }, [clock, dueAtMs]);
  return Math.max(0, Math.ceil((dueAtMs - nowMs) / 1000));
}

/** Mount it anew for each sent code. */
export function CodeStep({
  sentCode,
  onSubmit,
  onResend,
  onChangeAddress,
}: CodeStepProps) {
  const { t } = useTranslation();
  const resend = useRequest(onResend);
  const seconds = useSecondsUntil(sentCode.sentAtMs + RESEND_DELAY_MS);
  return (
    <>
      <Explanation
        icon={MailOpen}
        title={t(
          sentCode.isResent
            ? 'account.signIn.codeResent'
            : 'account.signIn.codeSent',
        )}
        message={t('account.signIn.codeSentTo', { email: sentCode.email })}
      />
      <SingleFieldForm
        autoFocus
        shouldAutoSubmit
        label={t('account.signIn.code')}
        schema={signInCodeSchema}
        invalidMessage={t('account.signIn.codeInvalid')}
        submitLabel={t('account.signIn.title')}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onSubmit={onSubmit}
      />
      {resend.errorMessage !== undefined && (
        <Banner tone="error" message={resend.errorMessage} />
      )}
      <View>
        <Button
          isCompact
          variant="plain"
          label={
            seconds > 0
              ? t('account.signIn.resendIn', { seconds })
              : t('account.signIn.resend')
          }
          disabled={seconds > 0}
          isBusy={resend.isBusy}
          onPress={() => resend.sendRequest()}
        />
        <Button
          isCompact
          variant="plain"
          label={t('account.signIn.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: FONTS.semiBold,
    fontSize: 30,
    letterSpacing: 10,
    textAlign: 'center',
  },
});
