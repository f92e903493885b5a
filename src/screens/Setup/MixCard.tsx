import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { findPublishedRule } from '../../domain/chemistry/publishedRules';
import { computeMixVolumes, parseDilution } from '../../domain/dilution';
import type { PreparedRun } from '../../domain/setup/prepareRun';
import { findTankPreset } from '../../domain/setup/tanks';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreference } from '../../hooks/usePreference';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';
import { describeDilution } from './setupLabels';
import { ShortageNotice } from './ShortageNotice';
import { TankSheet } from './TankSheet';

/** Below this, 0.01 fl oz is too coarse, so millilitres are shown too. */
const SMALL_AMOUNT_ML = 30;

function Amount({ ml, name }: { ml: number; name: string }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatAmount, unitLabel } = useVolumeFormat();
  const [unit] = usePreference('volumeUnit');
  const exactAmount =
    unit === 'flOz' && ml < SMALL_AMOUNT_ML
      ? ` (${formatNumber(ml)}\u00a0${t('chemistry.units.ml')})`
      : '';
  return (
    <AppText variant="heading" style={styles.shrinking}>
      {formatAmount(ml)}
      <AppText variant="caption" color="secondaryText">
        {` ${unitLabel}${exactAmount} ${name}`}
      </AppText>
    </AppText>
  );
}

function Amounts({ run, totalMl }: { run: PreparedRun; totalMl: number }) {
  const { t } = useTranslation();
  const { developer, dilution } = run.plan;
  if (run.batch) {
    return (
      <Amount
        ml={totalMl}
        name={t('setup.mix.fromBatch', { name: run.batch.name })}
      />
    );
  }
  const volumes = computeMixVolumes(developer, dilution, totalMl);
  if (!volumes) {
    return null;
  }
  // A powder developer is measured as its stock solution.
  const isDilutedStock =
    volumes.waterMl > 0 && findPublishedRule({ developer, dilution: 'stock' });
  const names =
    volumes.concentrateMl.length === 1
      ? [isDilutedStock ? t('setup.mix.stock', { developer }) : developer]
      : [t('setup.mix.partA'), t('setup.mix.partB')];
  return (
    <View style={styles.amounts}>
      {names.map((name, index) => (
        <Amount key={name} ml={volumes.concentrateMl[index] ?? 0} name={name} />
      ))}
      {volumes.waterMl > 0 && (
        <Amount ml={volumes.waterMl} name={t('setup.mix.water')} />
      )}
    </View>
  );
}

export function MixCard({ run }: { run: PreparedRun }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatVolume } = useVolumeFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { developer, dilution, settings } = run.plan;
  const { tank, rollCount } = settings;
  const preset = findTankPreset(tank);
  const parsedDilution = parseDilution(developer, dilution);

  const title = tank
    ? [
        preset && t(`chemistry.tanks.${preset.id}`),
        formatVolume(tank.volumeMl),
        t('chemistry.rolls', { count: rollCount }),
      ]
        .filter(Boolean)
        .join(' · ')
    : t('setup.mix.chooseTank');
  const unparsedText =
    dilution === ''
      ? t('setup.mix.noDilution')
      : t('setup.mix.unparsed', { dilution });

  return (
    <>
      <Touchable
        accessibilityHint={t('setup.mix.title')}
        onPress={() => setIsSheetOpen(true)}
      >
        <Card style={styles.card}>
          <View style={styles.titleRow}>
            <AppText
              variant="control"
              color={tank ? 'secondaryText' : 'accentText'}
              style={styles.title}
            >
              {title}
            </AppText>
            <Icon icon={ChevronDown} size={18} color="secondaryText" />
          </View>
          {tank && <Amounts run={run} totalMl={tank.volumeMl} />}
          {!run.batch && (
            <AppText variant="caption" color="secondaryText">
              {parsedDilution
                ? describeDilution(t, parsedDilution, formatNumber)
                : unparsedText}
            </AppText>
          )}
        </Card>
      </Touchable>
      <ShortageNotice plan={run.plan} />
      {isSheetOpen && <TankSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 12 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: { flex: 1 },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24 },
  shrinking: { flexShrink: 1 },
});
