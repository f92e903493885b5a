import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DISPLAY_NAME_LENGTH,
  displayNameSchema,
} from '../../domain/accountInput';
import { SingleFieldForm, type SingleFieldFormProps } from './SingleFieldForm';

type DisplayNameFormProps = Pick<
  SingleFieldFormProps,
  'defaultValue' | 'autoFocus' | 'submitLabel' | 'onSubmit'
>;

export function DisplayNameForm(
  props: PropsWithChildren<DisplayNameFormProps>,
) {
  const { t } = useTranslation();
  return (
    <SingleFieldForm
      label={t('account.profile.name')}
      hint={t('account.profile.nameHint')}
      schema={displayNameSchema}
      invalidMessage={t('account.profile.nameInvalid', DISPLAY_NAME_LENGTH)}
      autoComplete="nickname"
      {...props}
    />
  );
}
