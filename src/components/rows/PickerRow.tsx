import { Picker } from '@react-native-picker/picker';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme';
import { FONTS } from '../../theme/typography';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Sheet } from '../overlays/Sheet';
import type { Option } from './OptionRow';
import { LinkRow, Row, type RowProps } from './Row';

interface PickerRowProps<Value> extends Pick<RowProps, 'label' | 'icon'> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row with the platform's picker: a wheel on iOS, a menu on Android. */
export function PickerRow<Value extends string>({
  options,
  value,
  onChange,
  ...rowProps
}: PickerRowProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';

  const displayProps = {
    ...rowProps,
    value: options.find(option => option.value === value)?.label,
    trailing: <Icon icon={ChevronsUpDown} size={18} color="secondaryText" />,
  };
  const picker = (
    <Picker
      accessibilityLabel={rowProps.label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={nextValue => onChange(nextValue)}
      itemStyle={{ color: colors.text, fontFamily: FONTS.medium }}
      style={!isWheel && styles.invisibleCover}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
        />
      ))}
    </Picker>
  );

  if (!isWheel) {
    return (
      <View>
        <View aria-hidden>
          <Row {...displayProps} />
        </View>
        {picker}
      </View>
    );
  }
  const closeWheel = () => setIsWheelOpen(false);
  return (
    <>
      <LinkRow {...displayProps} onPress={() => setIsWheelOpen(true)} />
      {isWheelOpen && (
        <Sheet
          title={rowProps.label}
          onClose={closeWheel}
          footer={<Button label={t('common.done')} onPress={closeWheel} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Screen readers skip a view whose opacity is exactly 0.
  invisibleCover: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
  },
});
