import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { VolumeField } from '../../components/fields/VolumeField';
import { OptionRow } from '../../components/rows/OptionRow';
import { Section } from '../../components/Section';
import { isValidVolume } from '../../domain/chemistry/volume';
import { TANK_PRESETS, type TankPreset } from '../../domain/setup/tanks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { usePreference } from '../../hooks/usePreference';
import { useVolumeFormat } from '../../hooks/useVolumeFormat';
import { chooseTankPreset } from '../../redux/setup/setupThunks';
import { InputSheet } from './InputSheet';
import { RollCountRow } from './RollCountRow';

export function TankSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatVolume } = useVolumeFormat();
  const [tank, setTank] = usePreference('tank');
  const [unit, setUnit] = usePreference('volumeUnit');
  const [rollCount] = usePreference('rollCount');
  const [initialRollCount] = useState(rollCount);
  /** Undefined until the user types. */
  const [typedMl, setTypedMl] = useState<number | null>();
  const isValid = typedMl === undefined || isValidVolume(typedMl);

  function choosePreset(preset: TankPreset) {
    const isRollCountChosen = rollCount !== initialRollCount;
    dispatch(
      chooseTankPreset(
        preset,
        isRollCountChosen ? rollCount : preset.rollCount,
      ),
    );
    onClose();
  }

  return (
    <InputSheet
      title={t('setup.mix.title')}
      isValid={isValid}
      onSubmit={() => typedMl && setTank({ presetId: null, volumeMl: typedMl })}
      onClose={onClose}
    >
      <VolumeField
        label={t('chemistry.volume')}
        value={typedMl === undefined ? (tank?.volumeMl ?? null) : typedMl}
        isInvalid={!isValid}
        onChange={setTypedMl}
      />
      <SegmentedControl
        label={t('setup.unit')}
        options={[
          { value: 'ml', label: t('chemistry.units.ml') },
          { value: 'flOz', label: t('chemistry.units.flOz') },
        ]}
        value={unit}
        onChange={setUnit}
      />
      <RowCard>
        <RollCountRow />
      </RowCard>
      <Section
        title={t('setup.mix.tanks')}
        footnote={t('setup.mix.tanksFootnote')}
      >
        <RowCard>
          {TANK_PRESETS.map(preset => (
            <OptionRow
              key={preset.id}
              label={t(`chemistry.tanks.${preset.id}`)}
              description={formatVolume(preset.volumeMl)}
              isSelected={typedMl === undefined && preset.id === tank?.presetId}
              onPress={() => choosePreset(preset)}
            />
          ))}
        </RowCard>
      </Section>
    </InputSheet>
  );
}
