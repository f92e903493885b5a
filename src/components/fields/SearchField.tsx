import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHADOWS } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input, type InputProps } from './Input';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends Pick<InputProps, 'onFocus' | 'onBlur'> {
  /** Also the accessible name. Large text shows a shorter placeholder. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
  /** An icon button at the end of the field. */
  action?: ReactNode;
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
  action,
  ...focusHandlers
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Input
      role="searchbox"
      aria-label={placeholder}
      placeholder={isLargeText ? t('catalogue.search') : placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      returnKeyType="search"
      frameStyle={useStyles().frame}
      leading={<Icon icon={Search} size={20} color="secondaryText" />}
      trailing={
        <>
          {value !== '' && (
            <IconButton
              icon={X}
              variant="plain"
              label={t('common.clearSearch')}
              onPress={() => onChangeText('')}
            />
          )}
          {action}
        </>
      }
      {...focusHandlers}
    />
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      gap: 10,
      paddingRight: 4,
      borderColor: colors.surface,
      boxShadow: SHADOWS.card,
    },
  }),
);
