import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconComponent } from '../../components/Icon';
import { ScrollScreen } from '../../components/Screen';

interface FailureScreenProps {
  icon: IconComponent;
  title: string;
  message: string;
  onRetry: () => void;
}

/** Takes the place of the whole app. */
export function FailureScreen({ onRetry, ...content }: FailureScreenProps) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  return (
    <ScrollScreen>
      <View style={[styles.centered, { paddingTop: top }]}>
        <EmptyState {...content}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
