import type { Developer, Film } from './catalogue';
import { compactText } from './search/text';

type Product = Film | Developer;

const nameMapsByTable = new WeakMap<Product[], Map<string, Product>>();

function buildNameMap(products: Product[]): Map<string, Product> {
  const productsByName = new Map<string, Product>();
  const addName = (product: Product, name: string) => {
    for (const key of [name, product.manufacturer + name].map(compactText)) {
      productsByName.set(key, productsByName.get(key) ?? product);
    }
  };
  // Names come first, because a name may also be another product's alias.
  products.forEach(product => addName(product, product.name));
  products.forEach(product =>
    product.aliases.forEach(alias => addName(product, alias)),
  );
  return productsByName;
}

/**
 * Finds a film or developer by its name or an alias, in any spelling and with
 * or without its manufacturer in front.
 */
export function findProduct<T extends Product>(
  products: T[],
  name: string,
): T | undefined {
  const productsByName =
    nameMapsByTable.get(products) ?? buildNameMap(products);
  nameMapsByTable.set(products, productsByName);
  return productsByName.get(compactText(name)) as T | undefined;
}
