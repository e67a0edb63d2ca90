export const welcome = {
  title: 'Walk anywhere.\nSend a student to school.',
  message:
    'Your everyday steps take you from Nairobi to Lake Nakuru and raise school fees in Kenya.',
  register: 'Register',
  invitationTitle: "You're invited to a team",
  invitationMessage: 'Sign in or register to join it.',
  accountDeletedTitle: 'Your account has been deleted',
  accountDeletedMessage: 'Thank you for walking with us.',
} as const;

export const signIn = {
  title: 'Welcome back',
  message: "Use the e-mail and password you registered with on the charity's website.",
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  invalidEmail: 'Enter an e-mail address, like name@example.org',
  missingPassword: 'Enter your password',
  submit: 'Sign in',
  submitting: 'Signing in…',
  retrying: 'Trying again…',
  stopRetrying: 'Stop trying',
  forgotPassword: 'Forgot password?',
  expiredTitle: 'Please sign in again',
  expiredMessage: 'Your session has expired. Your steps are safe on this phone.',
} as const;
