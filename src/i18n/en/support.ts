export const support = {
  title: 'Support chat',
  connecting: 'Connecting…',
  failedTitle: 'Chat didn’t load',
  failedMessage: 'Check your connection and try again.',
  offlineTitle: 'Chat needs a connection',
  offlineMessage: 'You’re offline. The chat opens here as soon as you reconnect.',
  quickAnswers: 'Quick answers',
  waitingQuestion: 'Why is my source waiting?',
  waitingAnswer:
    'Sources stay in the queue while you’re offline and send by themselves when you reconnect.',
  foldersQuestion: 'Where are my folders stored?',
  foldersAnswer: 'Only on this phone.',
  restoreQuestion: 'How do I restore Pro?',
  restoreAnswer: 'Open Settings, tap your plan, then tap Restore.',
};
