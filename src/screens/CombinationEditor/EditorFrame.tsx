import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollScreen } from '../../components/Screen';
import { GUTTER } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { EditorHeader } from './EditorHeader';

/** A lower window has no room for a preview, a field and the keyboard. */
const MIN_PINNING_HEIGHT = 780;

interface EditorFrameProps {
  title: string;
  /** Stays in view above the form where there is room. */
  preview?: ReactElement;
  /** Says what is missing or wrong. Save is disabled while it is set. */
  blocker?: string;
  saveLabel?: string;
  saveError?: string;
  isSaving: boolean;
  onSave: () => void;
}

/** A form between a header with Cancel and a footer with Save. */
export function EditorFrame({
  title,
  preview,
  blocker,
  saveLabel,
  saveError,
  isSaving,
  onSave,
  children,
}: PropsWithChildren<EditorFrameProps>) {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const isPreviewPinned =
    useWindowDimensions().height >= MIN_PINNING_HEIGHT && !isLargeText;
  return (
    <ScrollScreen
      header={
        <>
          <EditorHeader title={title} />
          {preview && isPreviewPinned && (
            <View style={styles.preview}>{preview}</View>
          )}
        </>
      }
      hasFooterDivider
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
            label={saveLabel ?? t('common.save')}
            disabled={blocker !== undefined}
            isBusy={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      {!isPreviewPinned && preview}
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  blocker: { textAlign: 'center' },
});
