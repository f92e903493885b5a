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
