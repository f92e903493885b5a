import type { AgitationScheme } from '../agitationScheme';

interface SchemeReferences {
  agitationSchemeId: string;
  steps: { agitationSchemeId?: string }[];
}

/** Returns the id of the record's scheme and those of its steps' own schemes. */
export function listSchemeIds(record: SchemeReferences): string[] {
  return [
    record.agitationSchemeId,
    ...record.steps.flatMap(step => step.agitationSchemeId ?? []),
  ];
}

export function replaceSchemeIds<T extends SchemeReferences>(
  record: T,
  getReplacementId: (schemeId: string) => string,
): T {
  return {
    ...record,
    agitationSchemeId: getReplacementId(record.agitationSchemeId),
    steps: record.steps.map(step =>
      step.agitationSchemeId === undefined
        ? step
        : {
            ...step,
            agitationSchemeId: getReplacementId(step.agitationSchemeId),
          },
    ),
  };
}

/** Copies each of `schemes` that `combination` uses, and references the copies. */
export function copySchemes<T extends SchemeReferences>(
  combination: T,
  schemes: AgitationScheme[],
  createId: () => string,
): { combination: T; schemes: AgitationScheme[] } {
  const usedIds = listSchemeIds(combination);
  const copies = new Map(
    schemes
      .filter(scheme => usedIds.includes(scheme.id))
      .map(scheme => [
        scheme.id,
        { ...scheme, id: createId(), ownerId: null, deleted: false },
      ]),
  );
  return {
    combination: replaceSchemeIds(combination, id => copies.get(id)?.id ?? id),
    schemes: [...copies.values()],
  };
}
