import type { TFunction } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { FilmFormat, Process, Source } from '../../domain/combination';
import {
  type FilterName,
  type Filters,
  hasActiveFilter,
} from '../../domain/search/filters';
import { Chip, ChipRow } from '../Chip';
import { FilterSheet, type ListedOption } from './FilterSheet';

interface FilterBarProps {
  names: FilterName[];
  hasManufacturerOnly?: boolean;
  filters: Filters;
  onChange: (filters: Filters) => void;
  listOptions: (name: FilterName) => ListedOption[];
}

interface FilterChipsProps extends Omit<FilterBarProps, 'listOptions'> {
  onOpen: (name: FilterName) => void;
}

function translateLabel(t: TFunction, name: FilterName, label: string): string {
  switch (name) {
    case 'source':
      return t(`common.sources.${label as Source}`);
    case 'format':
      return t(`common.formats.${label as FilmFormat}`);
    case 'process':
      return t(`common.processes.${label as Process}`);
    case 'ei':
      return t('catalogue.ei', { ei: label });
    default:
      return label;
  }
}

/** Memoized, so that a keystroke in the search field does not render it. */
const FilterChips = memo(function FilterChipsContent({
  names,
  hasManufacturerOnly = false,
  filters,
  onChange,
  onOpen,
}: FilterChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {hasActiveFilter(filters) && (
        <Chip
          label={t('catalogue.filters.clear')}
          aria-label={t('catalogue.filters.clearAll')}
          icon={X}
          onPress={() => onChange({})}
        />
      )}
      {names.map(name => {
        const title = t(`catalogue.filters.${name}`);
        const option = filters[name];
        return (
          <Chip
            key={name}
            label={option?.label ?? title}
            aria-label={option ? `${title}: ${option.label}` : title}
            icon={ChevronDown}
            isSelected={option !== undefined}
            onPress={() => {
              Keyboard.dismiss();
              onOpen(name);
            }}
          />
        );
      })}
      {hasManufacturerOnly && (
        <Chip
          role="checkbox"
          label={t('catalogue.filters.manufacturerOnly')}
          icon={filters.manufacturerOnly ? Check : undefined}
          isSelected={filters.manufacturerOnly}
          onPress={() =>
            onChange({
              ...filters,
              manufacturerOnly: !filters.manufacturerOnly,
            })
          }
        />
      )}
    </ChipRow>
  );
});

/** One chip per filter; each opens the sheet of its options. */
export function FilterBar({ listOptions, ...props }: FilterBarProps) {
  const { filters, onChange } = props;
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<FilterName | null>(null);
  return (
    <>
      <FilterChips {...props} onOpen={setOpenName} />
      {openName && (
        <FilterSheet
          title={t(`catalogue.filters.${openName}`)}
          options={listOptions(openName).map(option => ({
            ...option,
            label: translateLabel(t, openName, option.label),
          }))}
          selected={filters[openName]}
          onChange={option => onChange({ ...filters, [openName]: option })}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}
