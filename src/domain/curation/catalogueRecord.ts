import type { Publication, PublishedTime } from '../catalogue';
import type { Combination, Step } from '../combination';
import type { Attribution } from '../editing/combinationInput';
import {
  buildDefaultSteps,
  type DefaultSteps,
  type StepContent,
} from '../steps';
import type { KnownTime } from '../temperature';

interface CatalogueEdit {
  /** The record with the curator's input. */
  edited: Combination;
  /** The server's version. Absent for a new record. */
  stored?: Combination;
  attribution: Attribution;
  /** Absent when the curator did not change it; empty to remove it. */
  caution?: string;
  /** The steps that the editor shows for a record without any. */
  defaultSteps: DefaultSteps;
}

export function extractAttribution(record?: Combination): Attribution {
  return {
    citation: record?.publication?.citation ?? '',
    byManufacturer: record?.publication?.byManufacturer ?? false,
  };
}

function serializeStep(step: StepContent): string {
  const { name, kind, seconds, useAgitation, agitationSchemeId, tempC } = step;
  const note = step.note ?? '';
  return JSON.stringify([
    name,
    kind,
    seconds,
    useAgitation,
    agitationSchemeId,
    tempC,
    note,
  ]);
}

/** Untouched default steps are not stored, so each user keeps their own. */
function pickSteps({ edited, stored, defaultSteps }: CatalogueEdit): Step[] {
  const defaults = buildDefaultSteps(edited.baseSeconds, defaultSteps);
  const usesDefaults =
    edited.process === 'bw' &&
    !stored?.steps.length &&
    edited.steps.map(serializeStep).join() ===
      defaults.map(serializeStep).join();
  return usesDefaults ? [] : edited.steps;
}

/**
 * A changed time loses its published range. With a citation it also loses its
 * document; without one it counts as a corrected copy.
 */
function updatePublishedTime(
  published: PublishedTime,
  [oldTime, newTime]: [KnownTime, KnownTime],
  { citation }: Attribution,
): PublishedTime {
  if (oldTime.seconds === newTime.seconds && oldTime.tempC === newTime.tempC) {
    return published;
  }
  return {
    ...published,
    secondsMax: undefined,
    ...(citation !== '' && { sourceId: undefined, page: undefined }),
  };
}

function getBaseTime({ baseSeconds, baseTempC }: Combination): KnownTime {
  return { seconds: baseSeconds, tempC: baseTempC };
}

function buildPublication({
  edited,
  stored,
  attribution,
}: CatalogueEdit): Publication {
  const keepsAgitation = stored?.agitationSchemeId === edited.agitationSchemeId;
  const previous = stored?.publication;
  return {
    ...(previous &&
      updatePublishedTime(
        previous,
        [getBaseTime(stored), getBaseTime(edited)],
        attribution,
      )),
    ...(keepsAgitation && previous
      ? { rotary: previous.rotary, agitationStated: previous.agitationStated }
      : { rotary: false, agitationStated: true }),
    byManufacturer: attribution.byManufacturer,
    citation: attribution.citation || undefined,
  };
}

/** A variation that repeats the record's caution follows an edit of it. */
function updateCaution<Time extends PublishedTime>(
  time: Time,
  { stored, caution }: CatalogueEdit,
): Time {
  return caution !== undefined && time.caution === stored?.publication?.caution
    ? { ...time, caution: caution || undefined }
    : time;
}

/** Adds to a curator's edit the published facts that still hold. */
export function buildCatalogueRecord(edit: CatalogueEdit): Combination {
  const { edited, stored, attribution } = edit;
  return {
    ...edited,
    applicableFormats:
      stored?.format === edited.format ? stored.applicableFormats : undefined,
    steps: pickSteps(edit),
    variations: edited.variations.map(variation => {
      const previous = stored?.variations.find(({ id }) => id === variation.id);
      return {
        ...variation,
        published:
          previous?.published &&
          updatePublishedTime(
            updateCaution(previous.published, edit),
            [previous, variation],
            attribution,
          ),
      };
    }),
    publication: updateCaution(buildPublication(edit), edit),
  };
}
