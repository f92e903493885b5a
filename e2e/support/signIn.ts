import type { Phone } from './Phone';

/** Requests a code in the open sign-in sheet. */
export async function submitEmail(phone: Phone, email: string): Promise<void> {
  await phone.enterText(phone.t('account.signIn.email'), email);
  await phone.press(phone.t('account.signIn.continueWithEmail'));
}

/** The sheet submits a complete code by itself. */
export async function enterCode(phone: Phone, code: string): Promise<void> {
  await phone.enterText(phone.t('account.signIn.code'), code);
}

export async function submitProfile(
  phone: Phone,
  displayName: string,
): Promise<void> {
  await phone.enterText(phone.t('account.profile.name'), displayName);
  await phone.press(phone.t('account.profile.agree'));
}
