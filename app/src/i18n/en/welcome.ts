export const welcome = {
  lead: 'Know how\nyou woke.',
  rest: 'And why.',
  pitch: 'Sleep, HRV, training and food in one place. No ads, and your data is never sold.',
  withEmail: 'Continue with email',
  terms: 'Terms',
  privacy: 'Privacy',
  offline: 'You are offline. Connect to carry on.',
  email: {
    lead: 'Your email.',
    rest: 'No password.',
    explanation: 'We will email you a code. If you are new here, it also creates your account.',
    label: 'Email',
    invalid: 'Enter an email address, such as name@example.com.',
    send: 'Send code',
  },
  code: {
    lead: 'Check your inbox.',
    explanation: 'Enter the {{digits}}-digit code sent to {{email}}.',
    label: 'Sign-in code',
    incomplete: 'Enter all {{digits}} digits.',
    signIn: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way. If it does not arrive, look in your spam folder.',
  },
  disclaimer: {
    lead: 'Before you start.',
    rest: 'Three things to know.',
    advice: {
      title: 'Not medical advice',
      text: 'Scores and AI insights are informational. They do not diagnose or treat anything.',
    },
    symptoms: {
      title: 'How you feel comes first',
      text: 'If you feel unwell or a reading worries you, see a clinician, whatever your score says.',
    },
    data: {
      title: 'Your data stays yours',
      text: 'It is never sold, and no AI sees it until you agree. You can delete it at any time.',
    },
    accept: 'I understand',
    signOut: 'Sign out',
  },
} as const;
