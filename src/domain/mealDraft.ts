import { z } from 'zod';

import { toLocalDate, type LocalDate } from './dates';
import { createId } from './ids';
import { getDefaultMealTime, getDefaultMealType } from './mealDefaults';
import {
  countCodePoints,
  LIMITS,
  MEAL_TYPES,
  mealItemSchema,
  mealSchema,
  type InputMode,
  type Meal,
  type MealItem,
} from './records';

/** After this long, a draft keeps its input but no longer its day and meal type. */
const DRAFT_CONTEXT_LIFETIME_MS = 2 * 60 * 60 * 1000;
const MAX_UNANSWERED_REQUEST_COUNT = 5;

const estimateRequestSchema = z.object({
  requestId: z.string(),
  text: z.string().optional(),
  photoPath: z.string().optional(),
  mealType: z.enum(MEAL_TYPES),
});

export const mealDraftSchema = z.object({
  status: z.enum(['draft', 'estimating', 'estimated', 'failed']),
  text: z.string(),
  photoPath: z.string().optional(),
  hasTranscript: z.boolean(),
  date: z.iso.date(),
  mealType: z.enum(MEAL_TYPES),
  editedAtMs: z.number(),
  /** Requests that may have spent the free estimate without a response; newest first. */
  unansweredRequests: z.array(estimateRequestSchema),
  /** The meal on Review. Its ID is fixed here, so saving it twice stores one meal. */
  meal: mealSchema.extend({ items: z.array(mealItemSchema) }).optional(),
  isMealEdited: z.boolean(),
});

export type EstimateRequest = z.infer<typeof estimateRequestSchema>;
export type MealDraft = z.infer<typeof mealDraftSchema>;

function getSourceText(draft: MealDraft): string {
  return draft.text.replaceAll('\0', '').trim();
}

export function hasDraftInput(draft: MealDraft): boolean {
  return draft.text.trim() !== '' || draft.photoPath !== undefined;
}

export function isDraftTextTooLong(draft: MealDraft): boolean {
  return countCodePoints(draft.text) > LIMITS.sourceTextLength.max;
}

export function getUnsavedMeal(draft: MealDraft): Meal | undefined {
  return draft.meal?.items.length ? draft.meal : undefined;
}

export function createDraft(date: LocalDate, now: Date): MealDraft {
  return {
    status: 'draft',
    text: '',
    hasTranscript: false,
    date,
    mealType: getDefaultMealType(now),
    editedAtMs: now.getTime(),
    unansweredRequests: [],
    isMealEdited: false,
  };
}

/** Returns the draft to show when Add opens for `date`, which defaults to today. */
export function resumeDraft(
  storedDraft: MealDraft | undefined,
  date: LocalDate | undefined,
  now: Date,
): MealDraft {
  const today = toLocalDate(now);
  const emptyDraft = createDraft(date ?? today, now);
  if (!storedDraft) return emptyDraft;
  const keepsContext =
    hasDraftInput(storedDraft) &&
    now.getTime() - storedDraft.editedAtMs < DRAFT_CONTEXT_LIFETIME_MS &&
    [today, storedDraft.date].includes(emptyDraft.date);
  if (keepsContext) return storedDraft;
  return { ...storedDraft, date: emptyDraft.date, mealType: emptyDraft.mealType };
}

/** Reuses the ID of an unanswered request with the same input. */
export function createEstimateRequest(draft: MealDraft): EstimateRequest {
  const { photoPath, mealType } = draft;
  const text = getSourceText(draft) || undefined;
  const sameRequest = draft.unansweredRequests.find(
    (request) =>
      request.text === text &&
      request.photoPath === photoPath &&
      request.mealType === mealType,
  );
  return sameRequest ?? { requestId: createId(), text, photoPath, mealType };
}

export function startEstimate(draft: MealDraft, request: EstimateRequest): MealDraft {
  const unansweredRequests = [
    request,
    ...draft.unansweredRequests.filter(
      ({ requestId }) => requestId !== request.requestId,
    ),
  ].slice(0, MAX_UNANSWERED_REQUEST_COUNT);
  return { ...draft, status: 'estimating', unansweredRequests };
}

function createReviewMeal(draft: MealDraft, inputMode: InputMode, now: Date): Meal {
  return {
    ...getDefaultMealTime(draft.date, draft.mealType, now),
    id: createId(),
    mealType: draft.mealType,
    sourceText: getSourceText(draft),
    photoPath: draft.photoPath,
    inputMode,
    items: [],
  };
}

export function startManualReview(draft: MealDraft, now: Date): MealDraft {
  const meal = createReviewMeal(draft, 'manual', now);
  return { ...draft, status: 'draft', meal, isMealEdited: false };
}

/** Puts the `items` estimated for `request` on Review. */
export function completeEstimate(
  draft: MealDraft,
  request: EstimateRequest,
  items: MealItem[],
  now: Date,
): MealDraft {
  const textInputMode = draft.hasTranscript ? 'voice' : 'text';
  const meal = {
    ...createReviewMeal(draft, request.photoPath ? 'photo' : textInputMode, now),
    sourceText: request.text ?? '',
    photoPath: request.photoPath,
    items,
  };
  return {
    ...draft,
    status: 'estimated',
    unansweredRequests: [],
    meal,
    isMealEdited: false,
  };
}

/** Returns the input that was typed after `meal` went to Review, as a new draft. */
export function getRemainingDraft(draft: MealDraft, meal: Meal): MealDraft | undefined {
  const text = getSourceText(draft);
  if (text === '' || text === meal.sourceText) return undefined;
  const photoPath = draft.photoPath === meal.photoPath ? undefined : draft.photoPath;
  return { ...draft, status: 'draft', photoPath, meal: undefined, isMealEdited: false };
}
