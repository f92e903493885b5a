import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import {
  extractSchemeValues,
  type SchemeValues,
  SEMI_STAND_PATTERN,
} from '../../domain/editing/schemeForm';
import type { SchemeInput } from '../../domain/editing/schemeInput';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectCatalogueReference } from '../../redux/slices/catalogueSlice';

/** Each maker's general scheme; the others belong to one product. */
const PRESET_SLUGS = [
  'ilford',
  'kodak',
  'foma',
  'fujifilm',
  'agfa',
  'rollei',
  'adox',
  'bergger',
];

interface PresetChipsProps {
  /** Kept unless it is empty or the name of another preset. */
  name: string;
  onChoose: (values: SchemeValues) => void;
}

export function PresetChips({ name, onChoose }: PresetChipsProps) {
  const { t } = useTranslation();
  const { schemes } = useAppSelector(selectCatalogueReference);
  const presets: SchemeInput[] = [
    { name: t('schemes.semiStand'), ...SEMI_STAND_PATTERN },
    ...schemes.filter(scheme => PRESET_SLUGS.includes(scheme.slug)),
  ];
  const hasOwnName =
    name.trim() !== '' && !presets.some(preset => preset.name === name);
  return (
    <ChipRow>
      {presets.map(preset => (
        <Chip
          key={preset.name}
          label={preset.name}
          onPress={() =>
            onChoose(
              extractSchemeValues(hasOwnName ? { ...preset, name } : preset),
            )
          }
        />
      ))}
    </ChipRow>
  );
}
