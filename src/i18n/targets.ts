export const targetsStrings = {
  title: 'Daily targets',
  kcalCaption: 'kcal a day',
  optional: 'Optional',
  fields: {
    kcal: 'Calories (kcal)',
    proteinG: 'Protein (g)',
    carbsG: 'Carbs (g)',
    fatG: 'Fat (g)',
  },
  invalidKcal: (min: string, max: string) => `Enter calories from ${min} to ${max} kcal.`,
  invalidGrams: (macro: string, min: string, max: string) =>
    `Enter ${macro.toLowerCase()} from ${min} to ${max} g.`,
  disclaimer:
    'Targets are optional wellness estimates, not medical advice. Leave a field empty to skip it.',
  save: 'Save targets',
  saved: 'Targets saved',
  suggest: 'Suggest',
  suggestTitle: 'Not sure where to start?',
  suggestMessage: 'Based on your age, height, weight and how active you are.',
  unavailableTitle: 'No suggestion right now',
  pregnancyReason:
    'Targets aren’t suggested during pregnancy or breastfeeding. Your doctor or midwife can help you set your own.',
  incompleteReason: (fields: string) => `To get a suggestion, add your ${fields}.`,
  outOfRangeReason:
    'The formula doesn’t fit your height and weight. Check them in your profile.',
  missingFields: {
    sex: 'sex',
    height: 'height',
    weight: 'weight',
    birthYear: 'year of birth',
  },
  openProfile: 'Open profile',
  breakdown: {
    title: 'How we got there',
    resting: 'Energy at rest',
    restingDetail: (age: number, height: string, weight: string) =>
      `Age ${age}, ${height} and ${weight}, by the Mifflin-St Jeor formula`,
    heightCm: (cm: string) => `${cm} cm`,
    heightImperial: (feet: number, inches: string) => `${feet} ft ${inches} in`,
    activity: 'Activity',
    activityAssumed: 'No activity level set, so we assumed mostly sitting',
    factor: (factor: string) => `× ${factor}`,
    total: 'To keep your weight',
    macroDetail: (gramsPerKg: string, fatPercent: number) =>
      `Protein is ${gramsPerKg} g per kg of weight, fat is ${fatPercent}% of calories, and carbs are the rest.`,
  },
};
