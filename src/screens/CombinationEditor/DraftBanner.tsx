import { useIsFocused, useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../hooks/useAppStore';
import {
  selectOwnCombination,
  selectResumableDraft,
} from '../../redux/editor/selectors';
import { GUTTER } from '../../theme/metrics';

/** Leads back to an edit that the app was closed in. */
export function DraftBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // While the editor covers this screen, its draft is not an abandoned one.
  const isFocused = useIsFocused();
  const draft = useAppSelector(state =>
    isFocused ? selectResumableDraft(state) : undefined,
  );
  const storedFilm = useAppSelector(
    state => selectOwnCombination(state, draft?.combinationId)?.film,
  );
  if (!draft) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        isBrief
        icon={FileClock}
        title={t('editor.draft.title')}
        message={draft.changes.film || storedFilm || t('editor.newTitle')}
        action={{
          label: t('editor.draft.resume'),
          onPress: () =>
            navigation.navigate('CombinationEditor', {
              combinationId: draft.combinationId,
            }),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 8 },
});
