export const sos = {
  title: 'A hard moment',
  button: 'SOS',
  breathing: {
    inhale: 'Breathe in',
    hold: 'Hold',
    exhale: 'Breathe out',
    paused: 'Paused',
    pattern: '{{inhale}} in · {{hold}} hold · {{exhale}} out',
    pauseHint: 'Tap the circle to pause',
    resumeHint: 'Tap the circle to continue',
  },
  nextQuote: 'Another quote',
  feelingsTitle: 'What am I feeling?',
  nextEncouragement: 'Another thought',
  helpNote:
    'This app is not a substitute for professional help. If you are in danger, contact your local emergency services now.',
};
