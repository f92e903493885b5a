import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../domain/duration';
import type { RunSettings, Tank } from '../../domain/setup/runSettings';
import { findTankPreset } from '../../domain/setup/tanks';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useFormatters } from '../../hooks/useFormatters';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';
import { describePercentChange, describePush } from '../Setup/setupLabels';

const DAYS_PER_WEEK = 7;

/** Returns the functions that put the facts of a log entry into words. */
export function useLogLabels() {
  const { t } = useTranslation();
  const { clock } = useEnvironment().services;
  const { formatDate, formatNumber, formatTemperature, formatWeekday } =
    useFormatters();
  const { formatVolume } = useVolumeFormat();

  /** Returns, for example, `11:05 at 22 °C`. */
  function describeTime(seconds: number, tempC: number): string {
    return t('log.timeAtTemperature', {
      time: formatDuration(seconds),
      temperature: formatTemperature(tempC),
    });
  }

  /** Returns, for example, `last Sunday`, and the date after a week. */
  function describeDay(date: string): string {
    const dayCount = dayjs(clock.getNowMs())
      .startOf('day')
      .diff(dayjs(date).startOf('day'), 'day');
    if (dayCount < 0 || dayCount >= DAYS_PER_WEEK) {
      return formatDate(date);
    }
    if (dayCount > 1) {
      return t('log.lastWeekday', { weekday: formatWeekday(date) });
    }
    return t(dayCount === 0 ? 'log.today' : 'log.yesterday');
  }

  function describeTank(tank: Tank): string {
    const preset = findTankPreset(tank);
    const volume = formatVolume(tank.volumeMl);
    return preset ? `${t(`chemistry.tanks.${preset.id}`)} · ${volume}` : volume;
  }

  function listAdjustments({ adjustments, countedWash }: RunSettings) {
    const { pushStops, rotary, rotaryReductionPercent, percent } = adjustments;
    const describeChange = (value: number) =>
      describePercentChange(t, value, formatNumber);
    return [
      pushStops !== 0 && describePush(t, pushStops),
      rotary &&
        (rotaryReductionPercent === 0
          ? t('log.adjustments.rotary')
          : t('log.adjustments.rotaryReduced', {
              change: describeChange(-rotaryReductionPercent),
            })),
      percent !== 0 &&
        t('log.adjustments.percent', { change: describeChange(percent) }),
      countedWash && t('setup.wash.label'),
    ].filter(label => label !== false);
  }

  return { describeTime, describeDay, describeTank, listAdjustments };
}
