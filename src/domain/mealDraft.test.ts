import { buildMealItem } from '../testing/recordBuilders';
import {
  completeEstimate,
  createDraft,
  createEstimateRequest,
  resumeDraft,
  startEstimate,
  type MealDraft,
} from './mealDraft';

const MORNING = new Date(2027, 0, 10, 8, 0);
const MINUTES_LATER = new Date(2027, 0, 10, 8, 5);
const NOON = new Date(2027, 0, 10, 12, 0);

const draft: MealDraft = {
  ...createDraft('2027-01-09', MORNING),
  text: 'ramen',
  mealType: 'dinner',
};

describe('resumeDraft', () => {
  it('keeps the day and the meal type of a recent draft', () => {
    expect(resumeDraft(draft, '2027-01-10', MINUTES_LATER)).toEqual(draft);
  });

  it('keeps only the input of an old draft', () => {
    expect(resumeDraft(draft, undefined, NOON)).toMatchObject({
      text: 'ramen',
      date: '2027-01-10',
      mealType: 'lunch',
    });
  });

  it('moves a recent draft to the past day that Add was opened for', () => {
    expect(resumeDraft(draft, '2027-01-05', MINUTES_LATER).date).toBe('2027-01-05');
  });

  it('forgets the day of a draft without input', () => {
    const actual = resumeDraft({ ...draft, text: ' ' }, undefined, MINUTES_LATER);
    expect(actual.date).toBe('2027-01-10');
  });
});

describe('createEstimateRequest', () => {
  const request = createEstimateRequest(draft);
  const estimatingDraft = startEstimate(draft, request);

  it('reuses the ID of an unanswered request with the same input', () => {
    const actual = createEstimateRequest({ ...estimatingDraft, text: ' ramen ' });
    expect(actual.requestId).toBe(request.requestId);
  });

  it('uses a new ID for another input', () => {
    const actual = createEstimateRequest({ ...estimatingDraft, text: 'udon' });
    expect(actual.requestId).not.toBe(request.requestId);
  });

  it('uses a new ID once the request is answered', () => {
    const answered = completeEstimate(estimatingDraft, request, [buildMealItem()], NOON);
    expect(createEstimateRequest(answered).requestId).not.toBe(request.requestId);
  });
});

describe('completeEstimate', () => {
  it.each([
    [{}, 'text'],
    [{ hasTranscript: true }, 'voice'],
    [{ photoPath: 'ramen.jpg' }, 'photo'],
  ])('records the input mode for %j as %s', (input, expected) => {
    const request = createEstimateRequest({ ...draft, ...input });
    const actual = completeEstimate({ ...draft, ...input }, request, [], NOON);
    expect(actual.meal?.inputMode).toBe(expected);
  });
});
