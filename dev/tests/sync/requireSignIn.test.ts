import {
  requireSignIn,
  signIn,
  updateProfile,
} from '../../../src/redux/account/accountThunks';
import { signInDismissed } from '../../../src/redux/slices/accountSlice';
import { FIXED_USER } from '../../fakeServer/users';
import { createTestbed } from './testbed';

const CODE = '123456';

async function requireSignInOnPhone(isSignedIn: boolean) {
  const phone = await createTestbed().addPhone({
    user: isSignedIn ? FIXED_USER : undefined,
  });
  const resumeAction = jest.fn();
  phone.getStore().dispatch(requireSignIn('share', resumeAction));
  return { phone, resumeAction };
}

test('the action of a member runs at once', async () => {
  const { resumeAction } = await requireSignInOnPhone(true);

  expect(resumeAction).toHaveBeenCalledTimes(1);
});

test('the action resumes once after sign-in', async () => {
  const { phone, resumeAction } = await requireSignInOnPhone(false);

  await phone.runThunk(signIn(FIXED_USER.email, CODE));

  expect(resumeAction).toHaveBeenCalledTimes(1);
});

test('the action of a new account waits for the terms', async () => {
  const { phone, resumeAction } = await requireSignInOnPhone(false);
  await phone.runThunk(signIn('new@example.com', CODE));
  expect(resumeAction).not.toHaveBeenCalled();

  await phone.runThunk(updateProfile({ termsAccepted: true }));

  expect(resumeAction).toHaveBeenCalledTimes(1);
});

test('a dismissed action does not run at a later sign-in', async () => {
  const { phone, resumeAction } = await requireSignInOnPhone(false);

  phone.getStore().dispatch(signInDismissed());
  await phone.runThunk(signIn(FIXED_USER.email, CODE));

  expect(resumeAction).not.toHaveBeenCalled();
});
