import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { requireSignIn } from '../../redux/account/accountThunks';
import { selectUserId } from '../../redux/slices/accountSlice';
import { createStylesHook } from '../../theme/theme';

/** Renders nothing for a signed-in user. */
export function SignInBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  if (useAppSelector(selectUserId) !== undefined) {
    return null;
  }
  return (
    <Card isTinted style={styles.card}>
      <AppText variant="caption" style={styles.message}>
        {t('community.banner.message')}
      </AppText>
      <Button
        isCompact
        label={t('community.banner.signIn')}
        onPress={() => dispatch(requireSignIn('sync'))}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) =>
  StyleSheet.create({
    card: {
      flexDirection: isLargeText ? 'column' : 'row',
      alignItems: isLargeText ? 'stretch' : 'center',
      gap: 12,
      marginBottom: 10,
      paddingVertical: 12,
    },
    message: isLargeText ? {} : { flex: 1 },
  }),
);
