import type { Batch } from '../../domain/chemistry/batch';
import { getCalculatedSeconds } from '../../domain/setup/deriveTime';
import {
  type Adjustments,
  NO_ADJUSTMENTS,
  type RunSettings,
} from '../../domain/setup/runSettings';
import type { SetupDraft } from '../../domain/setup/setupDraft';
import { findTankPreset, type TankPreset } from '../../domain/setup/tanks';
import { selectCombinationById } from '../library/selectors';
import { preferencesChanged } from '../slices/preferencesSlice';
import {
  selectSetupDraft,
  setupChanged,
  setupReplaced,
} from '../slices/setupSlice';
import type { AppThunk } from '../types';
import { selectPreparedRun } from './setupSelectors';

/** Starts a new setup. `tempC` defaults to the base temperature. */
export function chooseCombination(
  combinationId: string,
  tempC?: number,
): AppThunk {
  return (dispatch, getState) => {
    const combination = selectCombinationById(getState(), combinationId);
    const rotary = !!findTankPreset(getState().preferences.tank)?.isRotary;
    dispatch(
      setupReplaced(
        combination
          ? {
              combinationId,
              tempC: tempC ?? combination.baseTempC,
              stepOverrides: [],
              batch: null,
              adjustments: { ...NO_ADJUSTMENTS, rotary },
            }
          : null,
      ),
    );
  };
}

/** Restores the settings of an earlier run. */
export function restoreSetup(
  combinationId: string,
  { tank, rollCount, countedWash, ...draft }: RunSettings,
): AppThunk {
  return dispatch => {
    dispatch(preferencesChanged({ tank, rollCount, countedWash }));
    dispatch(setupReplaced({ ...draft, combinationId }));
  };
}

/** Sets a step's time. Null returns the step to its calculated time. */
export function overrideStepTime(
  stepIndex: number,
  seconds: number | null,
): AppThunk {
  return (dispatch, getState) => {
    const run = selectPreparedRun(getState());
    const step = run?.steps[stepIndex];
    if (!run || !step) {
      return;
    }
    const stepOverrides = run.plan.settings.stepOverrides.filter(
      override => override.stepIndex !== stepIndex,
    );
    if (seconds !== null) {
      stepOverrides.push({ stepIndex, stepName: step.name, seconds });
    }
    dispatch(setupChanged({ stepOverrides }));
  };
}

/**
 * Applies `changes` and drops the override of each step whose calculated time
 * they alter, since the override would hide that change.
 */
function changeConditions(changes: Partial<SetupDraft>): AppThunk {
  return (dispatch, getState) => {
    const previousRun = selectPreparedRun(getState());
    dispatch(setupChanged(changes));
    const run = selectPreparedRun(getState());
    if (!previousRun || !run) {
      return;
    }
    const previousSeconds = previousRun.steps.map(getCalculatedSeconds);
    const currentSeconds = run.steps.map(getCalculatedSeconds);
    const stepOverrides = run.plan.settings.stepOverrides.filter(
      ({ stepIndex }) =>
        currentSeconds[stepIndex] === previousSeconds[stepIndex],
    );
    dispatch(setupChanged({ stepOverrides }));
  };
}

export function changeTemperature(tempC: number): AppThunk {
  return changeConditions({ tempC });
}

export function changeAdjustments(changes: Partial<Adjustments>): AppThunk {
  return (dispatch, getState) => {
    const draft = selectSetupDraft(getState());
    if (draft) {
      dispatch(
        changeConditions({ adjustments: { ...draft.adjustments, ...changes } }),
      );
    }
  };
}

/** Null chooses fresh chemistry. */
export function chooseBatch(batch: Batch | null): AppThunk {
  return changeConditions({
    batch: batch && { id: batch.id, name: batch.name },
  });
}

/** The tank also decides between rotary processing and inversion. */
export function chooseTankPreset(
  preset: TankPreset,
  rollCount: number,
): AppThunk {
  return dispatch => {
    const { id, volumeMl, isRotary } = preset;
    dispatch(
      preferencesChanged({ tank: { presetId: id, volumeMl }, rollCount }),
    );
    dispatch(changeAdjustments({ rotary: isRotary }));
  };
}
