import type { Tank } from './runSettings';

export const MAX_ROLL_COUNT = 12;

/** The makers' fill volumes. `rollCount` is a suggestion that the user can change. */
export const TANK_PRESETS = [
  { id: 'paterson35', volumeMl: 290, rollCount: 1, isRotary: false },
  { id: 'patersonTwo35', volumeMl: 580, rollCount: 2, isRotary: false },
  { id: 'paterson120', volumeMl: 500, rollCount: 1, isRotary: false },
  { id: 'steel35', volumeMl: 250, rollCount: 1, isRotary: false },
  { id: 'steel120', volumeMl: 475, rollCount: 1, isRotary: false },
  { id: 'jobo1520Inversion', volumeMl: 485, rollCount: 1, isRotary: false },
  { id: 'jobo1510', volumeMl: 140, rollCount: 1, isRotary: true },
  { id: 'jobo1520', volumeMl: 240, rollCount: 1, isRotary: true },
  { id: 'jobo2520', volumeMl: 270, rollCount: 1, isRotary: true },
  { id: 'jobo1540', volumeMl: 470, rollCount: 1, isRotary: true },
  { id: 'sp445', volumeMl: 475, rollCount: 1, isRotary: false },
  { id: 'mod54', volumeMl: 1000, rollCount: 1, isRotary: false },
] as const;

export type TankPreset = (typeof TANK_PRESETS)[number];

export function findTankPreset(tank: Tank | null): TankPreset | undefined {
  return TANK_PRESETS.find(preset => preset.id === tank?.presetId);
}
