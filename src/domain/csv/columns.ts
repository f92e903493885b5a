import { foldText } from '../search/text';

/** Each column's header names in English, German, French and Spanish, folded. */
const COLUMN_NAMES = {
  film: 'film, film name, film stock, stock, emulsion, filmname, pellicule, pelicula, carrete',
  manufacturer:
    'manufacturer, brand, maker, make, hersteller, marke, fabricant, marque, fabricante, marca',
  format: 'format, film format, size, filmformat, formato',
  ei: 'ei, e i, ie, exposure index, shot at, rated at, belichtungsindex, belichtet, indice d exposition, indice de exposicion, ei iso, iso ei',
  iso: 'iso, asa, asa iso, iso asa, speed, film speed, box speed, empfindlichkeit, sensibilite, sensibilidad',
  developer: 'developer, dev, entwickler, revelateur, revelador',
  dilution: 'dilution, dil, ratio, verdunnung, verduennung, dilucion',
  process:
    'process, process type, prozess, verfahren, procede, traitement, proceso',
  time: 'time, dev time, develop time, developing time, development time, base time, duration, zeit, dauer, entwicklungszeit, temps, duree, temps de developpement, tiempo, duracion, tiempo de revelado',
  temperature:
    'temperature, temp, base temperature, base temp, temperatur, temperatura',
  notes:
    'notes, note, comment, comments, remarks, notiz, notizen, bemerkung, bemerkungen, kommentar, remarque, remarques, commentaire, commentaires, nota, notas, comentarios, observaciones',
};

/** Words that state a column's unit, as in `Time (min)` or `temp_f`. */
const UNIT_WORDS = {
  C: 'c, celsius',
  F: 'f, fahrenheit',
  hours: 'h, hh, hours, stunden, heures, horas',
  minutes: 'm, mm, min, mins, minutes, minuten, minutos',
  seconds: 's, ss, sec, secs, seconds, sek, sekunden, secondes, seg, segundos',
  decimal: 'decimal, dezimal, decimales',
};

/** Words that accompany a unit, as in `Zeit in Minuten`. */
const FILLER_WORDS = ['in', 'en', 'deg', 'degrees', 'grad'];

export type ColumnName = keyof typeof COLUMN_NAMES;
export type HeaderUnit = keyof typeof UNIT_WORDS;

export interface Column {
  name: ColumnName;
  index: number;
  /** As written in the file. */
  header: string;
  units: HeaderUnit[];
}

/** Returns a map from each entry of the comma-separated lists to its key. */
export function invertNameLists<Key extends string>(
  lists: Record<Key, string>,
): Map<string, Key> {
  return new Map(
    (Object.keys(lists) as Key[]).flatMap(key =>
      lists[key].split(', ').map(name => [name, key] as const),
    ),
  );
}

const COLUMN_BY_NAME = invertNameLists(COLUMN_NAMES);
const UNIT_BY_WORD = invertNameLists(UNIT_WORDS);

function findColumnName(
  words: string[],
  units: HeaderUnit[],
): ColumnName | undefined {
  const nameWords = words.filter(
    word => !UNIT_BY_WORD.has(word) && !FILLER_WORDS.includes(word),
  );
  const name = COLUMN_BY_NAME.get(nameWords.join(' '));
  if (units.length === 0 || (nameWords.length > 0 && name !== 'developer')) {
    return name;
  }
  // The unit names the column, as in `°F`, `Minutes` or `Dev (min)`.
  return units.includes('C') || units.includes('F') ? 'temperature' : 'time';
}

/** Returns the columns among `headers` that the import knows. */
export function recognizeColumns(headers: string[]): Column[] {
  return headers.flatMap((header, index) => {
    const spacedHeader = header.replace(/([a-z])([A-Z])/g, '$1 $2');
    const words: string[] = foldText(spacedHeader).match(/[a-z\d]+/g) ?? [];
    const units = words.flatMap(word => UNIT_BY_WORD.get(word) ?? []);
    const name = findColumnName(words, units);
    return name ? { name, index, header, units } : [];
  });
}
