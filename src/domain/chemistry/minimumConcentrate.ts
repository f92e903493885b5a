import {
  computeConcentrateFractions,
  isSameDilution,
  parseDilution,
  type Solution,
} from '../dilution';
import { roundToTenth, sum } from '../numbers';
import { isDeveloperNamed } from './developerName';

interface ConcentrateMinimum {
  manufacturer: string;
  names: string[];
  /** Absent when the minimum holds for every dilution. */
  dilution?: string;
  mlPerRoll: number;
  source: string;
  /** The maker's alternative: a smaller solution volume and a longer time. */
  alternative?: { solutionMlPerRoll: number; percent: number };
}

const MINIMUMS: ConcentrateMinimum[] = [
  {
    manufacturer: 'Adox',
    names: ['Rodinal', 'Adonal', 'R09', 'R09 One Shot', 'Agfa Rodinal'],
    mlPerRoll: 5,
    source: 'Adox',
  },
  {
    manufacturer: 'Kodak',
    names: ['XTOL'],
    mlPerRoll: 100,
    source: 'Kodak J-109',
  },
  // Derived from the capacity table of J-24.
  {
    manufacturer: 'Kodak',
    names: ['HC-110'],
    mlPerRoll: 6,
    source: 'Kodak J-24',
  },
  // J-78 states 473 ml of diluted solution.
  {
    manufacturer: 'Kodak',
    names: ['D-76'],
    dilution: '1+1',
    mlPerRoll: 236.5,
    source: 'Kodak J-78',
    alternative: { solutionMlPerRoll: 237, percent: 10 },
  },
];

interface ConcentrateShortage {
  concentrateMl: number;
  minimumMl: number;
  /** The smallest whole volume of solution that holds `minimumMl`. */
  requiredVolumeMl: number;
  source: string;
  /** A longer develop time that the maker allows instead, at this volume. */
  alternativePercent?: number;
}

/** Returns null when the volume suffices or no minimum is known. */
export function findConcentrateShortage(
  { developer, dilution }: Solution,
  volumeMl: number,
  rollCount: number,
): ConcentrateShortage | null {
  const parsed = parseDilution(developer, dilution);
  const minimum = MINIMUMS.find(
    entry =>
      isDeveloperNamed(developer, entry.names, entry.manufacturer) &&
      isSameDilution(developer, entry.dilution ?? dilution, dilution),
  );
  if (!parsed || !minimum) {
    return null;
  }
  const fraction = sum(computeConcentrateFractions(parsed));
  const minimumMl = minimum.mlPerRoll * rollCount;
  // Rounded like the amount that the user is told to measure.
  const concentrateMl = roundToTenth(volumeMl * fraction);
  if (concentrateMl >= minimumMl) {
    return null;
  }
  const { source, alternative } = minimum;
  return {
    concentrateMl,
    minimumMl,
    // Rounding first keeps a floating-point error from adding a millilitre.
    requiredVolumeMl: Math.ceil(roundToTenth(minimumMl / fraction)),
    source,
    alternativePercent:
      alternative && volumeMl >= alternative.solutionMlPerRoll * rollCount
        ? alternative.percent
        : undefined,
  };
}
