import { startsWithFuzzy } from './text';

/** One distinct value of a searchable property, such as the film HP5 Plus. */
export interface Field {
  /** Fields are numbered from 0, so that a search can keep arrays by id. */
  id: number;
  /** The score of each query token that matches the field. */
  weight: number;
}

export type Vocabulary = ReturnType<typeof createVocabulary>;

/** An inverted index from terms to the fields that contain them. */
export function createVocabulary() {
  const fieldsByTerm = new Map<string, Field[]>();
  const termsByInitial = new Map<string, string[]>();
  let fieldCount = 0;

  function listTermsWithInitial(text: string): string[] {
    return termsByInitial.get(text.charAt(0)) ?? [];
  }

  function addTerm(term: string): Field[] {
    const fields: Field[] = [];
    const terms = listTermsWithInitial(term);
    terms.push(term);
    termsByInitial.set(term.charAt(0), terms);
    fieldsByTerm.set(term, fields);
    return fields;
  }

  return {
    addField(terms: string[], weight: number): Field {
      const field = { id: fieldCount++, weight };
      for (const term of new Set(terms)) {
        (fieldsByTerm.get(term) ?? addTerm(term)).push(field);
      }
      return field;
    },
    getFieldCount: () => fieldCount,
    hasTerm: (term: string) => fieldsByTerm.has(term),
    /** Edits never apply to the first character of `prefix`. */
    listCompletions: (prefix: string, maxEditCount = 0): string[] =>
      listTermsWithInitial(prefix).filter(term =>
        startsWithFuzzy(term, prefix, maxEditCount),
      ),
    listFields: (terms: string[]): Set<Field> =>
      new Set(terms.flatMap(term => fieldsByTerm.get(term) ?? [])),
  };
}
