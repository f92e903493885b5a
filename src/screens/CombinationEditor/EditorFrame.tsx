import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { ScrollScreen } from '../../components/Screen';
import { useTheme } from '../../theme/theme';

interface EditorFrameProps {
  title: string;
  /** Says what is missing or wrong. Save is disabled while it is set. */
  blocker?: string;
  saveError?: string;
  isSaving: boolean;
  onSave: () => void;
}

/** A form between a header with Cancel and a footer with Save. */
export function EditorFrame({
  title,
  blocker,
  saveError,
  isSaving,
  onSave,
  children,
}: PropsWithChildren<EditorFrameProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const cancelButton = (
    <Button
      isCompact
      variant="plain"
      label={t('common.cancel')}
      style={styles.cancel}
      onPress={navigation.goBack}
    />
  );
  return (
    <ScrollScreen
      header={
        // Large text leaves no room for Cancel; the back button does the same.
        <StackHeader
          title={title}
          actions={!isLargeText && cancelButton}
          leading={isLargeText ? undefined : null}
        />
      }
      footer={
        <>
          {saveError !== undefined && (
            <Banner tone="error" message={saveError} />
          )}
          {blocker !== undefined && (
            <AppText
              aria-live="polite"
              variant="caption"
              color="secondaryText"
              numberOfLines={2}
              style={styles.blocker}
            >
              {blocker}
            </AppText>
          )}
          <Button
            label={t('common.save')}
            disabled={blocker !== undefined}
            isBusy={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  cancel: { marginRight: -12 },
  blocker: { textAlign: 'center' },
});
