export const emailConfirmation = {
  title: 'Confirm your email',
  why: 'Make sure that fall alerts and password links reach you.',
  send: 'Send me a code',
  sentTo: 'A code was sent to {{email}}. Look in your spam folder too.',
  code: '{{digits}}-digit code',
  confirm: 'Confirm',
  sendAgain: 'Send another code',
  sentAgain: 'New code sent',
  confirmed: 'Email confirmed',
};
