import Check from 'lucide-react-native/icons/check';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Row, type RowProps } from './Row';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps extends Omit<RowProps, 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  isSelected,
  onPress,
  ...rowProps
}: OptionRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row
        {...rowProps}
        trailing={isSelected && <Icon icon={Check} color="accentText" />}
      />
    </Touchable>
  );
}
