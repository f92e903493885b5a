import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Combination } from '../../domain/combination';
import { formatDeveloperWithLetter } from '../../domain/combinationTraits';
import { formatDuration } from '../../domain/duration';
import { formatFilmName } from '../../domain/filmName';
import { useFormatters } from '../../hooks/useFormatters';
import { Card, Divider } from '../Card';
import { Touchable } from '../Touchable';
import { FilmSummary } from './FilmSummary';
import { useCombinationTags } from './useCombinationTags';

interface CombinationRowProps {
  combination: Combination;
  onPress: (combination: Combination) => void;
  /** For a list of records from several sources. */
  hasSourceTag?: boolean;
  /** For a list that is grouped by film. */
  isDeveloperFirst?: boolean;
  /** Shown below a divider. */
  footer?: ReactNode;
  /** What a screen reader says for `footer`. */
  footerLabel?: string;
}

export const CombinationRow = memo(function CombinationRowContent({
  combination,
  onPress,
  hasSourceTag = false,
  isDeveloperFirst = false,
  footer,
  footerLabel,
}: CombinationRowProps) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const film = formatFilmName(combination);
  const developer = formatDeveloperWithLetter(combination);
  const time = formatDuration(combination.baseSeconds);
  const temperature = formatTemperature(combination.baseTempC);
  const tags = [
    ...(hasSourceTag ? [t(`common.sources.${combination.source}`)] : []),
    ...useCombinationTags(combination),
  ];
  const label = [
    film,
    developer,
    t('catalogue.ei', { ei: combination.ei }),
    time,
    temperature,
    ...tags,
    ...(footerLabel ? [footerLabel] : []),
  ].join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(combination)}>
      <Card style={styles.card}>
        <FilmSummary
          manufacturer={combination.manufacturer}
          ei={combination.ei}
          title={isDeveloperFirst ? developer : film}
          subtitle={isDeveloperFirst ? film : developer}
          time={time}
          temperature={temperature}
          tags={tags}
          warningTag={t('detail.caution')}
        />
        {footer ? (
          <>
            <Divider />
            {footer}
          </>
        ) : null}
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({ card: { gap: 10, paddingVertical: 12 } });
