import type { Accent, RunColor } from '../domain/preferences';

export type ColorScheme = 'light' | 'dark';

interface AccentColors {
  accent: string;
  onAccent: string;
  accentTint: string;
  /** Accent-coloured text on `background`, `surface` or `accentTint`. */
  accentText: string;
}

interface NeutralColors {
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  border: string;
  /** The unfilled part of a progress bar, slider or segmented control. */
  track: string;
  error: string;
  onError: string;
  errorTint: string;
  scrim: string;
}

interface HeroColors {
  hero: string;
  onHero: string;
  /** Buttons and the statistics strip on `hero`. */
  heroPanel: string;
}

export type Palette = AccentColors & NeutralColors & HeroColors;

const NEUTRAL_COLORS: Record<ColorScheme, NeutralColors> = {
  light: {
    background: '#FAF7F2',
    surface: '#FFFFFF',
    text: '#1C1714',
    secondaryText: '#6B6058',
    border: '#E9E2D8',
    track: '#E9E2D8',
    error: '#B91C1C',
    onError: '#FFFFFF',
    errorTint: '#FEECEC',
    scrim: '#00000080',
  },
  dark: {
    background: '#100D0B',
    surface: '#1D1815',
    text: '#F7F1EA',
    secondaryText: '#A89C91',
    border: '#332A24',
    track: '#332A24',
    error: '#F87171',
    onError: '#1C0808',
    errorTint: '#381616',
    scrim: '#000000B3',
  },
};

function buildLightAccent(
  accent: string,
  accentTint: string,
  accentText: string,
): AccentColors {
  return { accent, onAccent: '#FFFFFF', accentTint, accentText };
}

function buildDarkAccent(accent: string, accentTint: string): AccentColors {
  return { accent, onAccent: '#1C1208', accentTint, accentText: accent };
}

const ACCENT_COLORS: Record<ColorScheme, Record<Accent, AccentColors>> = {
  light: {
    orange: buildLightAccent('#C2410C', '#FFEDD5', '#9A3412'),
    green: buildLightAccent('#047857', '#D9F5E6', '#065F46'),
    blue: buildLightAccent('#1D4ED8', '#DFEBFE', '#1E40AF'),
    purple: buildLightAccent('#6D28D9', '#EDE9FE', '#5B21B6'),
    pink: buildLightAccent('#BE185D', '#FCE7F3', '#9D174D'),
  },
  dark: {
    orange: buildDarkAccent('#FBA94C', '#3A2410'),
    green: buildDarkAccent('#34D399', '#0F2E22'),
    blue: buildDarkAccent('#7DB4FB', '#14263F'),
    purple: buildDarkAccent('#B9A2FB', '#271C45'),
    pink: buildDarkAccent('#F78FC5', '#3B1629'),
  },
};

export function buildPalette(scheme: ColorScheme, accent: Accent): Palette {
  const neutrals = NEUTRAL_COLORS[scheme];
  const accents = ACCENT_COLORS[scheme][accent];
  const hero: HeroColors =
    scheme === 'light'
      ? {
          hero: accents.accent,
          onHero: accents.onAccent,
          heroPanel: '#00000026',
        }
      : {
          hero: accents.accentTint,
          onHero: neutrals.text,
          heroPanel: '#00000052',
        };
  return { ...neutrals, ...accents, ...hero };
}

const BLACK = '#000000';

const DARKROOM_COLORS: Record<
  RunColor,
  { foreground: string; outline: string; track: string }
> = {
  red: { foreground: '#FF0000', outline: '#8A0000', track: '#380000' },
  amber: { foreground: '#FFA000', outline: '#8A5600', track: '#382300' },
  dimWhite: { foreground: '#A8A8A8', outline: '#555555', track: '#222222' },
};

function dimColor(hexColor: string, brightnessPercent: number): string {
  return hexColor.replace(/[0-9A-F]{2}/g, channel =>
    Math.round((parseInt(channel, 16) * brightnessPercent) / 100)
      .toString(16)
      .padStart(2, '0'),
  );
}

/** Maps every token to black or to a shade of one colour. */
export function buildDarkroomPalette(
  color: RunColor,
  brightnessPercent: number,
): Palette {
  const shades = DARKROOM_COLORS[color];
  const foreground = dimColor(shades.foreground, brightnessPercent);
  const track = dimColor(shades.track, brightnessPercent);
  return {
    background: BLACK,
    surface: BLACK,
    text: foreground,
    secondaryText: foreground,
    border: dimColor(shades.outline, brightnessPercent),
    track,
    error: foreground,
    onError: BLACK,
    errorTint: BLACK,
    scrim: '#000000D9',
    accent: foreground,
    onAccent: BLACK,
    accentTint: track,
    accentText: foreground,
    hero: BLACK,
    onHero: foreground,
    heroPanel: track,
  };
}

export const FILM_TILE_TEXT_COLOR = '#FFFFFF';

const FILM_TILE_COLORS = new Map([
  ['ilford', '#25684A'],
  ['kodak', '#946200'],
  ['foma', '#2F5186'],
  ['fujifilm', '#6B3F7A'],
  ['kentmere', '#9B2F5B'],
  ['rollei', '#A3302A'],
  ['adox', '#B04A12'],
  ['cinestill', '#0F6B78'],
  ['agfaphoto', '#8C3A1F'],
  ['bergger', '#44506B'],
  ['lomography', '#1F6A9C'],
  ['harman', '#8F4A00'],
  ['ferrania', '#5B6320'],
]);

export function getFilmTileColor(manufacturer: string): string {
  return FILM_TILE_COLORS.get(manufacturer.toLowerCase()) ?? '#5C5048';
}
