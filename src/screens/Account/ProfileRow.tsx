import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/overlays/Sheet';
import { TagList } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../hooks/useAppStore';
import { updateProfile } from '../../redux/account/accountThunks';
import type { User } from '../../services/api/types';
import { RADII } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/theme';
import { DisplayNameForm } from './DisplayNameForm';

/** Shows who is signed in, and edits the display name. */
export function ProfileRow({ user }: { user: User }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const [isEditing, setIsEditing] = useState(false);
  const [initial = ''] = user.displayName;

  async function saveName(displayName: string): Promise<void> {
    await dispatch(updateProfile({ displayName }));
    setIsEditing(false);
  }

  return (
    <>
      <Touchable
        accessibilityHint={t('account.profile.edit')}
        style={styles.row}
        onPress={() => setIsEditing(true)}
      >
        {!isLargeText && (
          <View aria-hidden style={styles.avatar}>
            <AppText variant="heading" color="onAccent">
              {initial.toUpperCase()}
            </AppText>
          </View>
        )}
        <View style={styles.texts}>
          <View style={styles.nameLine}>
            <AppText variant="subheading" style={styles.name}>
              {user.displayName}
            </AppText>
            <Icon icon={Pencil} size={16} color="secondaryText" />
          </View>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={isLargeText ? undefined : 1}
            ellipsizeMode="middle"
          >
            {user.email}
          </AppText>
          {user.isCurator && <TagList labels={[t('account.curator')]} />}
        </View>
      </Touchable>
      {isEditing && (
        <Sheet
          title={t('account.profile.edit')}
          onClose={() => setIsEditing(false)}
        >
          <DisplayNameForm
            autoFocus
            defaultValue={user.displayName}
            submitLabel={t('common.save')}
            onSubmit={saveName}
          />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingVertical: 14,
    },
    avatar: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
    },
    texts: { flex: 1, gap: 2 },
    nameLine: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    name: { flex: 1 },
  }),
);
