export const onboardingStrings = {
  skip: 'Skip',
  progress: (step: number, count: number) => `Step ${step} of ${count}`,
  steps: {
    sex: {
      title: 'What’s your sex?',
      subtitle: 'A few optional questions help us suggest your daily targets.',
    },
    measurements: {
      title: 'Your height and weight',
      subtitle: 'Your weight also starts your weight history.',
    },
    activity: {
      title: 'How active are you?',
      subtitle: 'We only use this to suggest your targets.',
    },
    pregnancy: {
      title: 'Are you pregnant or breastfeeding?',
      subtitle: 'Your needs are different then, so we won’t suggest targets.',
    },
    notice: {
      title: 'Estimates, not medical advice',
      subtitle: 'Please read this before you start.',
    },
    targets: {
      title: 'Your suggested targets',
      subtitle: 'A starting point for keeping your weight. Change it any time.',
    },
  },
  unitsLabel: 'Units',
  units: { metric: 'kg and cm', imperial: 'lb and ft' },
  notice: {
    estimates: {
      label: 'Numbers are estimates',
      description: 'Calories, macros and suggested targets can be off.',
    },
    review: {
      label: 'You have the last word',
      description: 'Review each estimate, and correct anything that looks wrong.',
    },
    doctor: {
      label: 'Talk to a professional',
      description:
        'Mealjot doesn’t diagnose or treat anything. See a doctor or dietitian before changing your diet, especially if you have a health condition or an eating disorder, or are pregnant or breastfeeding.',
    },
    accept: 'I understand',
  },
  acceptTargets: 'Use these targets',
  declineTargets: 'Not now',
};
