import type { Developer, Film } from '../catalogue';
import { compactText } from '../search/text';

const MAX_SUGGESTION_COUNT = 8;

/** Returns the name and the aliases, each also after the manufacturer. */
function listSpellings(product: Film | Developer): string[] {
  return [product.name, ...product.aliases]
    .flatMap(name => [name, `${product.manufacturer} ${name}`])
    .map(compactText);
}

/** Returns a function that lists exact matches, then prefixes, then the rest. */
export function createSuggester<Product extends Film | Developer>(
  products: Product[],
): (text: string) => Product[] {
  const entries = products.map(product => ({
    product,
    spellings: listSpellings(product),
  }));
  return text => {
    const query = compactText(text);
    if (query === '') {
      return [];
    }
    const matchers = [
      (spelling: string) => spelling === query,
      (spelling: string) => spelling.startsWith(query),
      (spelling: string) => spelling.includes(query),
    ];
    const matches = matchers.flatMap(isMatch =>
      entries
        .filter(({ spellings }) => spellings.some(isMatch))
        .map(({ product }) => product),
    );
    return [...new Set(matches)].slice(0, MAX_SUGGESTION_COUNT);
  };
}
