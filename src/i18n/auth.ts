export const authStrings = {
  welcome: {
    headline: 'Just say\nwhat you ate.',
    subtitle: 'Type it, say it or snap it. Mealjot works out the calories and macros.',
    exampleText: 'two eggs and toast',
    exampleEggs: '2 eggs',
    exampleToast: 'Toast',
    exampleLabel: 'Example: “two eggs and toast” becomes 222 kcal.',
    haveAccount: 'Have an account?',
  },
  createAccount: 'Create account',
  signIn: 'Sign in',
  signUp: {
    title: 'Create your account',
    subtitle: 'Your journal stays in sync on all your phones.',
    signInInstead: 'Sign in instead',
  },
  returning: {
    title: 'Welcome back',
    subtitle: 'Sign in to pick up where you left off.',
  },
  expired: {
    title: 'Sign in again',
    subtitle: 'Your journal is safe on this phone, and syncs as soon as you’re back in.',
  },
  forgotPassword: 'Forgot password?',
  reset: {
    title: 'Reset your password',
    subtitle: 'We’ll email you a 6-digit code.',
    sendCode: 'Send code',
    codeTitle: 'Check your email',
    codeSubtitle: (email: string) =>
      `If ${email} has an account, a code is on its way. It works for 15 minutes.`,
    submit: 'Save password',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    otherPhones: 'Your other phones will ask you to sign in again.',
  },
  apple: {
    pending: 'Signing in with Apple',
    title: 'One more thing',
    subtitle: 'Mealjot is for adults, so we need your year of birth.',
  },
  ageConfirmation: {
    title: 'Are you 18 yet?',
    message: 'You turn 18 this year. Have you had your birthday?',
    confirm: 'Yes, I’m 18',
    cancel: 'Not yet',
  },
  legal: {
    prefix: 'By continuing you agree to the ',
    terms: 'Terms',
    conjunction: ' and ',
    privacy: 'Privacy Policy',
    suffix: '.',
  },
  fields: {
    email: 'Email',
    password: 'Password',
    newPassword: 'New password',
    birthYear: 'Year of birth',
    code: '6-digit code',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    passwordHint: (minLength: number) => `At least ${minLength} characters`,
  },
  errors: {
    email: 'Enter an email address, like you@example.com.',
    passwordMissing: 'Enter your password.',
    passwordTooShort: (minLength: number) => `Use at least ${minLength} characters.`,
    passwordTooLong: (maxBytes: number) =>
      `Use at most ${maxBytes} characters. Accents and emoji count as more than one.`,
    birthYear: (earliestYear: number) =>
      `Enter a four-digit year, from ${earliestYear} to this year.`,
    underage: 'Mealjot is for adults aged 18 and over.',
    code: 'Enter the 6 digits from the email.',
  },
};
