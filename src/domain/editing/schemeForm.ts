import { z } from 'zod';
import { buildAgitationEvents, isContinuous } from '../agitation';
import type { AgitationEvent, AgitationPattern } from '../agitationScheme';
import { INPUT_LIMITS } from './limits';
import { type SchemeInput, schemeInputSchema } from './schemeInput';

export const AGITATION_MODES = ['interval', 'continuous', 'custom'] as const;

export type SchemeValues = z.input<typeof schemeInputSchema> & {
  mode: (typeof AGITATION_MODES)[number];
};
export type EventValues = SchemeValues['customEvents'][number];

const DEFAULT_INTERVAL = {
  initialSeconds: 30,
  intervalSeconds: 60,
  agitateSeconds: 10,
};
const NO_INTERVAL = {
  initialSeconds: 0,
  intervalSeconds: 0,
  agitateSeconds: 0,
};

export const NEW_SCHEME: SchemeInput = {
  name: '',
  ...DEFAULT_INTERVAL,
  customEvents: [],
};

export const SEMI_STAND_PATTERN: AgitationPattern = {
  ...NO_INTERVAL,
  customEvents: [
    { offsetSeconds: 0, seconds: 60 },
    { offsetSeconds: 1800, seconds: 5 },
  ],
};

export function extractSchemeValues(scheme: SchemeInput): SchemeValues {
  const { name, customEvents, inversionCount = 0 } = scheme;
  if (customEvents.length > 0 || isContinuous(scheme)) {
    const mode = customEvents.length > 0 ? 'custom' : 'continuous';
    return { name, mode, ...DEFAULT_INTERVAL, inversionCount, customEvents };
  }
  const { initialSeconds, intervalSeconds, agitateSeconds } = scheme;
  return {
    name,
    mode: 'interval',
    initialSeconds,
    intervalSeconds,
    agitateSeconds,
    inversionCount,
    customEvents,
  };
}

/** Drops the fields of the modes that are not selected. */
function applyMode(values: SchemeValues): SchemeValues {
  const isInterval = values.mode === 'interval';
  return {
    ...values,
    ...(!isInterval && NO_INTERVAL),
    inversionCount: (isInterval && values.inversionCount) || undefined,
    customEvents: values.mode === 'custom' ? values.customEvents : [],
  };
}

export const schemeFormSchema = z
  .custom<SchemeValues>()
  // Either case would otherwise be stored as continuous agitation.
  .refine(
    values => values.mode !== 'interval' || values.intervalSeconds !== 0,
    {
      path: ['intervalSeconds'],
      message: 'zeroInterval',
    },
  )
  .refine(
    values => values.mode !== 'custom' || values.customEvents.length > 0,
    {
      path: ['customEvents'],
      message: 'noEvents',
    },
  )
  .transform((values): z.input<typeof schemeInputSchema> => applyMode(values))
  .pipe(schemeInputSchema);

function isCompleteEvent(event: EventValues): event is AgitationEvent {
  return event.offsetSeconds !== null && event.seconds !== null;
}

/** Returns what can be drawn of `values`, whether or not they are valid. */
export function buildPreviewEvents(
  values: SchemeValues,
  stepSeconds: number,
): AgitationEvent[] {
  const { initialSeconds, intervalSeconds, agitateSeconds, customEvents } =
    applyMode(values);
  // An interval of one whole step never repeats; 0 would mean continuous.
  const previewIntervalSeconds =
    values.mode === 'continuous'
      ? 0
      : Math.round(intervalSeconds ?? 0) || stepSeconds;
  return buildAgitationEvents(
    {
      initialSeconds: initialSeconds ?? 0,
      intervalSeconds: previewIntervalSeconds,
      agitateSeconds: agitateSeconds ?? 0,
      customEvents: customEvents.filter(isCompleteEvent),
    },
    stepSeconds,
  );
}

const PREVIEW_DURATIONS_SECONDS = [480, 1200, 3600];

/** Returns the shortest usual develop time that shows the whole pattern. */
export function choosePreviewSeconds(values: SchemeValues): number {
  const { customEvents, intervalSeconds } = applyMode(values);
  const lastOffsetSeconds = Math.max(
    intervalSeconds ?? 0,
    ...customEvents.map(event => event.offsetSeconds ?? 0),
  );
  return (
    PREVIEW_DURATIONS_SECONDS.find(seconds => seconds > lastOffsetSeconds) ??
    INPUT_LIMITS.stepSeconds.max
  );
}

/** Custom events replace the initial agitation, so it becomes the first one. */
export function buildFirstEvent(values: SchemeValues): EventValues {
  return {
    offsetSeconds: 0,
    seconds: values.initialSeconds || DEFAULT_INTERVAL.initialSeconds,
  };
}

/** Repeats the last event after the last gap, or follows a single one by a minute. */
export function buildNextEvent(events: EventValues[]): EventValues {
  const [last, previous] = events.filter(isCompleteEvent).reverse();
  if (last && previous) {
    const gapSeconds = Math.abs(last.offsetSeconds - previous.offsetSeconds);
    return { ...last, offsetSeconds: last.offsetSeconds + gapSeconds };
  }
  return {
    offsetSeconds: last
      ? last.offsetSeconds + DEFAULT_INTERVAL.intervalSeconds
      : 0,
    seconds: DEFAULT_INTERVAL.agitateSeconds,
  };
}

/** Returns the interval pattern as custom events that cover the longest step. */
export function expandInterval(values: SchemeValues): AgitationEvent[] {
  return buildPreviewEvents(values, INPUT_LIMITS.stepSeconds.max);
}
