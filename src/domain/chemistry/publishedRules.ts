import { isSameDilution, type Solution } from '../dilution';
import { isDeveloperNamed } from './developerName';
import type { Bath, Extension, ReuseRule } from './reuseRule';

type RuleNote =
  | 'notForPush'
  | 'discardAfterPush'
  | 'within24Hours'
  | 'ratedEight'
  | 'editionsDiffer';

export interface PublishedRule {
  manufacturer: string;
  /** The catalogue's name, then other spellings. */
  names: [string, ...string[]];
  dilution: string;
  rule: ReuseRule;
  /** References a `SourceDocument` of the catalogue. */
  sourceId: string;
  notes?: RuleNote[];
}

const LITRE_ML = 1000;
const US_QUART_ML = 946;
const US_GALLON_ML = 3800;

function addPercent(bath: Bath, ...increments: number[]): Extension {
  return { bath, unit: 'percent', increments };
}

function addSeconds(bath: Bath, ...increments: number[]): Extension {
  return { bath, unit: 'seconds', increments };
}

function buildRule({
  volumeMl = LITRE_ML,
  capacityRolls = null,
  rollsPerStage = 1,
  extensions = [],
}: Partial<ReuseRule>): ReuseRule {
  return { volumeMl, capacityRolls, rollsPerStage, extensions };
}

/** The rule of a batch whose developer has no published one. */
export const EMPTY_RULE = buildRule({});

const ILFORD_RULE = buildRule({
  capacityRolls: 10,
  extensions: [addPercent('develop', 10)],
});

const TETENAL_C41_RULE = buildRule({
  capacityRolls: 16,
  rollsPerStage: 4,
  extensions: [addSeconds('develop', 15), addSeconds('bleach', 120, 240, 300)],
});

const HC_110_CAPACITIES = { A: 10, B: 5, C: 8, D: 4, E: 3 };

export const PUBLISHED_RULES: PublishedRule[] = [
  {
    manufacturer: 'Ilford',
    names: ['ID-11'],
    dilution: 'stock',
    rule: ILFORD_RULE,
    sourceId: 'ilford-powder-2010',
  },
  {
    manufacturer: 'Ilford',
    names: ['Microphen'],
    dilution: 'stock',
    rule: ILFORD_RULE,
    sourceId: 'ilford-powder-2010',
  },
  {
    manufacturer: 'Ilford',
    names: ['Perceptol'],
    dilution: 'stock',
    rule: { ...ILFORD_RULE, capacityRolls: 4 },
    sourceId: 'ilford-powder-2010',
  },
  {
    manufacturer: 'Ilford',
    names: ['Ilfotec DD-X', 'DD-X'],
    dilution: '1+4',
    rule: ILFORD_RULE,
    sourceId: 'ilford-dd-x-2019',
    notes: ['within24Hours', 'notForPush'],
  },
  {
    manufacturer: 'Kodak',
    names: ['D-76'],
    dilution: 'stock',
    rule: buildRule({
      volumeMl: US_GALLON_ML,
      capacityRolls: 16,
      rollsPerStage: 4,
      extensions: [addPercent('develop', 15)],
    }),
    sourceId: 'kodak-j78-2017',
  },
  {
    manufacturer: 'Kodak',
    names: ['XTOL'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 15,
      rollsPerStage: 5,
      // The second 15% compounds: 1.15 × 1.15 = 1.3225.
      extensions: [addPercent('develop', 15, 17.25)],
    }),
    sourceId: 'kodak-j109-2018',
  },
  {
    manufacturer: 'Kodak',
    names: ['T-Max Developer', 'T-Max'],
    dilution: '1+4',
    rule: buildRule({
      volumeMl: US_GALLON_ML,
      capacityRolls: 48,
      rollsPerStage: 16,
      extensions: [addSeconds('develop', 60)],
    }),
    sourceId: 'kodak-j86-2017',
    notes: ['discardAfterPush'],
  },
  ...Object.entries(HC_110_CAPACITIES).map(
    ([dilution, capacityRolls]): PublishedRule => ({
      manufacturer: 'Kodak',
      names: ['HC-110'],
      dilution,
      rule: buildRule({ capacityRolls }),
      sourceId: 'kodak-j24-2017',
    }),
  ),
  {
    manufacturer: 'CineStill',
    names: ['CineStill D96'],
    dilution: 'stock',
    rule: buildRule({ extensions: [addSeconds('develop', 20)] }),
    sourceId: 'hypo-cinestill-d96',
  },
  {
    manufacturer: 'Foma',
    names: ['Fomadon P'],
    dilution: 'stock',
    rule: buildRule({ capacityRolls: 10 }),
    sourceId: 'foma-developers-2005',
  },
  {
    manufacturer: 'Foma',
    names: ['Fomadon Excel'],
    dilution: 'stock',
    rule: buildRule({ capacityRolls: 12 }),
    sourceId: 'foma-developers-2005',
  },
  {
    manufacturer: 'Acufine',
    names: ['Acufine'],
    dilution: 'stock',
    rule: buildRule({
      volumeMl: US_QUART_ML,
      capacityRolls: 16,
      extensions: [addPercent('develop', 0, 0, 0, 2)],
    }),
    sourceId: 'acufine-developers',
  },
  {
    manufacturer: 'Acufine',
    names: ['Diafine'],
    dilution: 'stock',
    rule: EMPTY_RULE,
    sourceId: 'acufine-developers',
  },
  {
    manufacturer: 'CineStill',
    names: ['CineStill Cs41', 'Cs41'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 24,
      extensions: [addPercent('develop', 2)],
    }),
    sourceId: 'devapp-cinestill-cs41',
    notes: ['ratedEight', 'notForPush'],
  },
  {
    manufacturer: 'Adox',
    names: ['Adox C-TEC 41', 'C-TEC 41'],
    dilution: 'stock',
    rule: TETENAL_C41_RULE,
    sourceId: 'devapp-adox-c-tec-41',
  },
  {
    manufacturer: 'Adox',
    names: ['Adox C-TEC 41 (30 °C)'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 16,
      rollsPerStage: 4,
      extensions: [
        addSeconds('develop', 60),
        addSeconds('bleach', 120, 240, 480),
      ],
    }),
    sourceId: 'devapp-adox-c-tec-41',
  },
  {
    manufacturer: 'Tetenal',
    names: ['Tetenal Colortec C-41', 'Colortec C-41', 'Tetenal C-41'],
    dilution: 'stock',
    rule: TETENAL_C41_RULE,
    sourceId: 'darkroompro-tetenal-c41',
  },
  {
    manufacturer: 'Unicolor',
    names: ['Unicolor C-41'],
    dilution: 'stock',
    rule: buildRule({ volumeMl: 960, capacityRolls: 8 }),
    sourceId: 'darkroompro-unicolor-c41',
  },
  {
    manufacturer: 'Bellini',
    names: ['Bellini C-41'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 16,
      rollsPerStage: 4,
      extensions: [addSeconds('develop', 15)],
    }),
    sourceId: 'darkroompro-bellini-c41',
    notes: ['editionsDiffer'],
  },
  {
    manufacturer: 'Tetenal',
    names: ['Tetenal Colortec E-6', 'Colortec E-6', 'Tetenal E-6'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 12,
      rollsPerStage: 4,
      extensions: [
        addSeconds('develop', 15),
        addSeconds('colourDeveloper', 60),
        addSeconds('bleach', 60),
      ],
    }),
    sourceId: 'darkroompro-tetenal-e6',
  },
  {
    manufacturer: 'Bellini',
    names: ['Bellini E-6'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 12,
      rollsPerStage: 6,
      extensions: [
        addSeconds('develop', 30),
        addSeconds('colourDeveloper', 30),
      ],
    }),
    sourceId: 'darkroompro-bellini-e6',
  },
  {
    manufacturer: 'Jobo',
    names: ['Jobo E-6'],
    dilution: 'stock',
    rule: buildRule({
      capacityRolls: 16,
      rollsPerStage: 4,
      extensions: [
        addSeconds('develop', 15),
        addSeconds('colourDeveloper', 60),
        addSeconds('bleach', 30),
      ],
    }),
    sourceId: 'devapp-jobo-e6',
  },
];

export function findPublishedRule({
  developer,
  dilution,
}: Solution): PublishedRule | undefined {
  return PUBLISHED_RULES.find(
    entry =>
      isDeveloperNamed(developer, entry.names, entry.manufacturer) &&
      isSameDilution(developer, entry.dilution, dilution),
  );
}

export function hasRuleNote(solution: Solution, note: RuleNote): boolean {
  return findPublishedRule(solution)?.notes?.includes(note) ?? false;
}
