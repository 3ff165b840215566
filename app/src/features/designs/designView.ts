import {
  blankCake,
  Cake,
  getMissingFields,
  parse,
  Refusal,
  type Design,
  type Image,
  type Problem,
} from '@cake-market/contract';
import type { DesignContent, DraftEntry } from './draftOutbox';

/** A design as this device sees it: the server's version, overlaid with any unsent draft. */
export interface DesignView extends DesignContent {
  id: string;
  status: Design['status'];
  /** The selected AI preview. Null while a draft is unsent, since it may no longer match. */
  preview: Image | null;
  saved?: Design;
  draft?: DraftEntry;
}

export function toDesignView(id: string, saved?: Design, draft?: DraftEntry): DesignView {
  return {
    id,
    cake: draft?.payload.cake ?? saved ?? blankCake,
    referencePhotos: (draft?.payload ?? saved)?.referencePhotos ?? [],
    status: saved?.status ?? 'draft',
    preview: draft ? null : getSelectedPreview(saved),
    saved,
    draft,
  };
}

export function getSelectedPreview(design?: Design): Image | null {
  return design?.previews.find((_, index) => index === design.selectedPreview) ?? null;
}

/** A draft keeps over-long text so that no input is lost. It cannot be saved until corrected. */
export function getFieldProblems(cake: Cake): Partial<Record<keyof Cake, Problem>> {
  const result = parse(Cake, cake);
  return result instanceof Refusal ? (result.fields ?? {}) : {};
}

export function getInvalidFields(cake: Cake): (keyof Cake)[] {
  return Object.keys(getFieldProblems(cake)) as (keyof Cake)[];
}

/** True when the design is complete and valid, and its latest save was not rejected. */
export function isShareable({ cake, draft }: DesignView): boolean {
  return !getMissingFields(cake).length && !getInvalidFields(cake).length && !draft?.problem;
}
