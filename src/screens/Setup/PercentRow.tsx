import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../components/fields/NumberField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { LinkRow } from '../../components/rows/Row';
import { PERCENT_RANGE } from '../../domain/setup/adjustments';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { changeAdjustments } from '../../redux/setup/setupThunks';
import { InputSheet } from './InputSheet';
import { describePercentChange } from './setupLabels';

interface PercentSheetProps {
  initialPercent: number;
  onClose: () => void;
}

/** Takes the sign from a control, because a decimal keypad has no minus key. */
function PercentSheet({ initialPercent, onClose }: PercentSheetProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sign, setSign] = useState(initialPercent < 0 ? -1 : 1);
  const [magnitude, setMagnitude] = useState<number | null>(
    Math.abs(initialPercent),
  );
  const max = sign < 0 ? -PERCENT_RANGE.min : PERCENT_RANGE.max;
  const isValid = magnitude !== null && magnitude >= 0 && magnitude <= max;
  return (
    <InputSheet
      title={t('setup.percent.label')}
      isValid={isValid}
      onSubmit={() =>
        dispatch(
          changeAdjustments({ percent: magnitude ? sign * magnitude : 0 }),
        )
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('setup.percent.direction')}
        options={[
          { value: -1, label: t('setup.percent.shorter') },
          { value: 1, label: t('setup.percent.longer') },
        ]}
        value={sign}
        onChange={setSign}
      />
      <NumberField
        autoFocus
        label={t('setup.percent.field')}
        suffix="%"
        error={
          isValid ? undefined : t('chemistry.errors.range', { min: 0, max })
        }
        value={magnitude}
        onChange={setMagnitude}
      />
    </InputSheet>
  );
}

export function PercentRow({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={t('setup.percent.label')}
        description={t('setup.percent.description')}
        value={
          percent === 0
            ? t('common.off')
            : describePercentChange(t, percent, formatNumber)
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PercentSheet
          initialPercent={percent}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
