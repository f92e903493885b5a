import Plus from 'lucide-react-native/icons/plus';
import Waves from 'lucide-react-native/icons/waves';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { LinkRow } from '../../components/rows/Row';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { buildAgitationEvents } from '../../domain/agitation';
import {
  choosePreviewSeconds,
  extractSchemeValues,
} from '../../domain/editing/schemeForm';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeAgitation } from '../../i18n/labels';
import { translateSchemeName } from '../../i18n/schemeNames';
import type { StackScreenProps } from '../../navigation/routes';
import {
  selectSchemeUsage,
  selectSortedPersonalSchemes,
} from '../../redux/editor/selectors';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

export function SchemesScreen({ navigation }: StackScreenProps<'Schemes'>) {
  const { t } = useTranslation();
  const personalSchemes = useAppSelector(selectSortedPersonalSchemes);
  const catalogueSchemes = useAppSelector(selectCatalogueReference).schemes;
  const usage = useAppSelector(selectSchemeUsage);
  const openEditor = (schemeId?: string) =>
    navigation.navigate('SchemeEditor', { schemeId });

  const personalRows = personalSchemes.map(scheme => {
    const count = usage.get(scheme.id)?.length ?? 0;
    const stepSeconds = choosePreviewSeconds(extractSchemeValues(scheme));
    return (
      <View key={scheme.id} style={styles.personalRow}>
        <LinkRow
          label={scheme.name}
          description={[
            describeAgitation(t, scheme),
            count > 0 ? t('schemes.usedBy', { count }) : t('schemes.unused'),
          ].join('\n')}
          onPress={() => openEditor(scheme.id)}
        />
        <AgitationStrip
          events={buildAgitationEvents(scheme, stepSeconds)}
          stepSeconds={stepSeconds}
          height={16}
        />
      </View>
    );
  });

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={t('schemes.title')}
          actions={
            personalRows.length > 0 && (
              <IconButton
                icon={Plus}
                variant="accent"
                label={t('schemes.new')}
                onPress={() => openEditor()}
              />
            )
          }
        />
      }
    >
      {personalRows.length > 0 ? (
        <Section title={t('schemes.mine')}>
          <RowCard>{personalRows}</RowCard>
        </Section>
      ) : (
        <EmptyState
          icon={Waves}
          title={t('schemes.emptyTitle')}
          message={t('schemes.emptyMessage')}
        >
          <Button
            icon={Plus}
            label={t('schemes.new')}
            onPress={() => openEditor()}
          />
        </EmptyState>
      )}
      {catalogueSchemes.length > 0 && (
        <Section title={t('schemes.templates')}>
          <RowCard>
            {catalogueSchemes.map(scheme => (
              <LinkRow
                key={scheme.id}
                label={translateSchemeName(t, scheme)}
                description={describeAgitation(t, scheme)}
                onPress={() => openEditor(scheme.id)}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ personalRow: { paddingBottom: 14 } });
