export const profileStrings = {
  title: 'Profile',
  intro: 'All optional. We only use this to suggest your targets.',
  save: 'Save profile',
  saved: 'Profile saved',
  notSet: 'Not set',
  sex: 'Sex',
  sexes: { female: 'Female', male: 'Male', unspecified: 'Prefer not to say' },
  measurements: 'Height and weight',
  heightCm: 'Height (cm)',
  heightFeet: 'Height (ft)',
  heightInches: 'Height (in)',
  invalidHeightCm: (min: number, max: number) =>
    `Enter a height from ${min} to ${max} cm.`,
  invalidHeightImperial:
    'Enter whole feet and inches below 12, from 1 ft 8 in to 9 ft 0 in.',
  weightNote: 'A changed weight is saved as today’s entry.',
  activity: 'Activity',
  activities: {
    sedentary: { label: 'Mostly sitting', description: 'Little or no exercise' },
    light: { label: 'Lightly active', description: 'Exercise 1–3 days a week' },
    moderate: { label: 'Moderately active', description: 'Exercise 3–5 days a week' },
    high: { label: 'Very active', description: 'Hard exercise most days' },
  },
  pregnancy: 'Pregnant or breastfeeding',
  pregnancyDescription: 'Turns off suggested targets',
  targetsWillClear:
    'Saving clears your suggested targets. Your doctor or midwife can help you set your own.',
  targetsCleared: 'Profile saved. Your suggested targets were cleared.',
};
