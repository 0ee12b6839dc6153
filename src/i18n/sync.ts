export const syncStrings = {
  firstDownload: {
    title: 'Getting your journal ready',
    message: 'This happens once. After that, Mealjot works without internet.',
    progressLabel: 'Download progress',
    formatPercent: (percent: string) => `${percent}%`,
    offlineTitle: 'Internet needed',
    offlineMessage:
      'Connect to bring your journal to this phone. We’ll pick up where we left off.',
    errorTitle: 'Couldn’t get your journal',
    errorMessage:
      'It’s safe in your account. Check your connection and that this phone has free space, then try again.',
    expiredTitle: 'Sign in again',
    expiredMessage: 'You were signed out before your journal finished downloading.',
    signOut: 'Sign out',
  },
  unreadableStorage: {
    title: 'Couldn’t open your journal',
    message:
      'Nothing has been deleted. Try again, and if it keeps happening, restart your phone or update Mealjot.',
  },
  unreadableMonths: {
    title: 'Some meals didn’t load',
    formatMessage: (months: string) =>
      `Mealjot couldn’t read ${months} on this phone. Nothing has been deleted, but syncing is paused until it can.`,
  },
  corruptData: {
    title: 'Restoring part of your journal',
    formatMessage: (parts: string) =>
      `Some data on this phone was damaged: ${parts}. Mealjot gets it back from your account when you’re online. Changes to it that hadn’t synced may be missing.`,
    dismiss: 'Got it',
  },
  formatMonthMeals: (month: string) => `your meals from ${month}`,
  otherParts: {
    favorites: 'your favorites',
    weights: 'your weights',
    targets: 'your targets',
    profiles: 'your profile',
    preferences: 'your settings',
    consents: 'your settings',
  },
};
