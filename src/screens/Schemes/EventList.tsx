import Trash2 from 'lucide-react-native/icons/trash-2';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { DurationField } from '../../components/fields/DurationField';
import { NumberField } from '../../components/fields/NumberField';
import { IconButton } from '../../components/IconButton';
import { INPUT_LIMITS } from '../../domain/editing/limits';
import {
  buildNextEvent,
  type EventValues,
  type SchemeValues,
} from '../../domain/editing/schemeForm';
import {
  eventInputSchema,
  type SchemeInput,
} from '../../domain/editing/schemeInput';
import { useInputError } from '../../hooks/useInputError';
import { createStylesHook } from '../../theme/theme';
import { AddRow } from '../CombinationEditor/AddRow';
import { useField } from '../CombinationEditor/useField';

interface EventRowProps {
  number: number;
  event: EventValues;
  onChange: (event: EventValues) => void;
  onRemove: () => void;
}

function EventRow({ number, event, onChange, onRemove }: EventRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const translateInputError = useInputError();
  const issues = eventInputSchema.safeParse(event).error?.issues ?? [];
  const getError = (name: keyof EventValues) =>
    translateInputError(issues.find(({ path }) => path[0] === name)?.message);
  return (
    <View style={styles.row}>
      <View style={styles.offset}>
        <DurationField
          label={t('schemes.events.offset', { number })}
          value={event.offsetSeconds}
          error={getError('offsetSeconds')}
          onChange={offsetSeconds => onChange({ ...event, offsetSeconds })}
        />
      </View>
      <View style={styles.duration}>
        <View style={styles.durationField}>
          <NumberField
            label={t('schemes.events.seconds')}
            aria-label={t('schemes.events.secondsOf', { number })}
            inputMode="numeric"
            suffix={t('common.secondsUnit')}
            value={event.seconds}
            error={getError('seconds')}
            onChange={seconds => onChange({ ...event, seconds })}
          />
        </View>
        <IconButton
          icon={Trash2}
          variant="plain"
          label={t('schemes.events.remove', { number })}
          style={styles.remove}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

export function EventList({
  control,
}: {
  control: Control<SchemeValues, unknown, SchemeInput>;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value: events, onChange } = useField(control, 'customEvents');
  const { max } = INPUT_LIMITS.customEvents;
  return (
    <>
      <RowCard>
        {events.map((event, index) => (
          <EventRow
            key={index}
            number={index + 1}
            event={event}
            onChange={nextEvent =>
              onChange(
                events.map((other, i) => (i === index ? nextEvent : other)),
              )
            }
            onRemove={() => onChange(events.filter((_, i) => i !== index))}
          />
        ))}
        <AddRow
          label={t('schemes.events.add')}
          disabled={events.length >= max}
          onPress={() => onChange([...events, buildNextEvent(events)])}
        />
      </RowCard>
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {t('schemes.events.note', { max })}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook(({ fontScale }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 10,
      paddingVertical: 12,
    },
    offset: { flexGrow: 1, flexShrink: 1, flexBasis: 176 * fontScale },
    duration: { flexGrow: 1, flexBasis: 120, flexDirection: 'row' },
    durationField: { flex: 1 },
    remove: { marginTop: 10 + 18 * fontScale, marginRight: -10 },
    note: { paddingHorizontal: 4 },
  }),
);
