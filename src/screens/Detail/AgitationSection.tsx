import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { AgitationStrip } from '../../components/combination/AgitationStrip';
import { Section } from '../../components/Section';
import { buildAgitationEvents } from '../../domain/agitation';
import type { AgitationScheme } from '../../domain/agitationScheme';
import type { Combination } from '../../domain/combination';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeAgitation } from '../../i18n/labels';
import { translateSchemeName } from '../../i18n/schemeNames';
import { selectSchemesForRecord } from '../../redux/library/selectors';
import { selectCatalogueStatus } from '../../redux/slices/catalogueSlice';

function SchemeSummary({
  scheme,
  stepSeconds,
}: {
  scheme: AgitationScheme;
  stepSeconds: number;
}) {
  const { t } = useTranslation();
  const name = translateSchemeName(t, scheme);
  const description = describeAgitation(t, scheme);
  return (
    <>
      <View style={styles.line}>
        <AppText variant="label" style={styles.shrinking}>
          {name}
        </AppText>
        {description !== name && (
          <AppText
            variant="caption"
            color="secondaryText"
            style={styles.shrinking}
          >
            {description}
          </AppText>
        )}
      </View>
      <AgitationStrip
        events={buildAgitationEvents(scheme, stepSeconds)}
        stepSeconds={stepSeconds}
      />
      {scheme.inversionCount ? (
        <AppText variant="caption" color="secondaryText">
          {t('detail.agitation.inversions', { count: scheme.inversionCount })}
        </AppText>
      ) : null}
    </>
  );
}

/** Shows the agitation of the develop step. */
export function AgitationSection({
  combination,
}: {
  combination: Combination;
}) {
  const { t } = useTranslation();
  const developStep = combination.steps.find(step => step.kind === 'develop');
  const schemeId =
    developStep?.agitationSchemeId ?? combination.agitationSchemeId;
  const scheme = useAppSelector(
    state => selectSchemesForRecord(state, combination.id)[schemeId],
  );
  const isLoading = useAppSelector(selectCatalogueStatus) === 'loading';

  function renderContent() {
    if (developStep?.useAgitation === false) {
      return <AppText variant="label">{t('common.agitation.none')}</AppText>;
    }
    return scheme ? (
      <SchemeSummary scheme={scheme} stepSeconds={combination.baseSeconds} />
    ) : (
      <AppText color="secondaryText">
        {t(isLoading ? 'common.loading' : 'detail.agitation.missing')}
      </AppText>
    );
  }

  return (
    <Section
      title={t('detail.agitation.title')}
      footnote={
        combination.publication?.agitationStated === false
          ? t('detail.agitation.notStated')
          : undefined
      }
    >
      <Card>{renderContent()}</Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinking: { flexShrink: 1 },
});
