import type { AgitationEvent, AgitationPattern } from './agitationScheme';

export function isContinuous(pattern: AgitationPattern): boolean {
  return pattern.customEvents.length === 0 && pattern.intervalSeconds === 0;
}

function listRawEvents(
  pattern: AgitationPattern,
  stepSeconds: number,
): AgitationEvent[] {
  if (pattern.customEvents.length > 0) {
    return pattern.customEvents;
  }
  if (isContinuous(pattern)) {
    return [{ offsetSeconds: 0, seconds: stepSeconds }];
  }
  const intervalCount = Math.floor(stepSeconds / pattern.intervalSeconds);
  return [
    { offsetSeconds: 0, seconds: pattern.initialSeconds },
    ...Array.from({ length: intervalCount }, (_, index) => ({
      offsetSeconds: (index + 1) * pattern.intervalSeconds,
      seconds: pattern.agitateSeconds,
    })),
  ];
}

/**
 * Returns the agitation of one step in time order. Events are clipped to
 * `stepSeconds`, and those that touch or overlap are merged.
 */
export function buildAgitationEvents(
  scheme: AgitationPattern,
  stepSeconds: number,
): AgitationEvent[] {
  const rawEvents = listRawEvents(scheme, stepSeconds)
    .filter(event => event.seconds > 0 && event.offsetSeconds < stepSeconds)
    .sort((a, b) => a.offsetSeconds - b.offsetSeconds);

  const events: AgitationEvent[] = [];
  for (const { offsetSeconds, seconds } of rawEvents) {
    const endSeconds = Math.min(offsetSeconds + seconds, stepSeconds);
    const last = events.at(-1);
    if (last && offsetSeconds <= last.offsetSeconds + last.seconds) {
      last.seconds = Math.max(last.seconds, endSeconds - last.offsetSeconds);
    } else {
      events.push({ offsetSeconds, seconds: endSeconds - offsetSeconds });
    }
  }
  return events;
}
