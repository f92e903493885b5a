import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip';
import {
  TextField,
  type TextFieldProps,
} from '../../components/fields/TextField';
import type { Developer, Film } from '../../domain/catalogue';
import { createSuggester } from '../../domain/editing/suggestions';
import { CARD_PADDING } from '../../theme/metrics';

interface ProductFieldProps<Product> extends Omit<TextFieldProps, 'onChange'> {
  value: string;
  onChange: (text: string) => void;
  products: Product[];
  formatProduct: (product: Product) => string;
  onChoose: (product: Product) => void;
}

/** A name field that suggests the catalogue's products and accepts any other. */
export function ProductField<Product extends Film | Developer>({
  products,
  formatProduct,
  onChoose,
  onChange,
  ...fieldProps
}: ProductFieldProps<Product>) {
  const { t } = useTranslation();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const listSuggestions = useMemo(() => createSuggester(products), [products]);
  const suggestions = isSuggesting ? listSuggestions(fieldProps.value) : [];
  return (
    <View style={styles.field}>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={text => {
          setIsSuggesting(true);
          onChange(text);
        }}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipRow inset={CARD_PADDING}>
          {suggestions.map(product => (
            <Chip
              key={`${product.manufacturer}/${product.name}`}
              label={formatProduct(product)}
              aria-label={t('editor.useSuggestion', {
                name: formatProduct(product),
              })}
              onPress={() => {
                setIsSuggesting(false);
                onChoose(product);
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
