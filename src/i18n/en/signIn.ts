export const signIn = {
  openFolders: 'Open my folders',
  heading: {
    firstRun: { title: 'Welcome to Sheaf', message: 'Sign in with your Gemini Notebook account.' },
    returning: { title: 'Welcome back', message: 'Sign in with your Gemini Notebook account.' },
    expired: {
      title: 'Sign in again',
      message: 'Your session ended. Queued sources will send after you sign in.',
    },
  },
  page: {
    label: 'Google sign-in page',
    reload: 'Reload the page',
    verifying: 'Signing you in…',
    passwordNote: 'Sheaf never sees your password.',
  },
  welcome: {
    title: 'A place for\nevery notebook.',
    subtitle: 'Organize Gemini Notebook (formerly NotebookLM) and add sources in seconds.',
    organize: { title: 'Folders, pins and an archive', message: 'Tidy up anywhere, even offline.' },
    send: { title: 'Send from any app', message: 'Share text or a link, then pick a notebook.' },
    privacy: { title: 'Private by design', message: 'No Sheaf account and no Sheaf server.' },
  },
  offline: { title: 'Connect to sign in', message: 'Your folders on this phone still work.' },
  failure: {
    cancelled: { title: 'Sign-in was cancelled', message: 'Sign in to see your notebooks.' },
    pageFailed: {
      title: 'The sign-in page didn’t load',
      message: 'Check your connection and try again.',
    },
    refused: {
      title: 'Google didn’t allow this sign-in',
      message: 'Try again. If Google asks for a passkey, choose “Try another way”.',
    },
    regionBlocked: {
      title: 'Gemini Notebook isn’t available here',
      message: 'It blocks this region or network. Turn off any VPN or change network.',
    },
    protocolChanged: {
      title: 'Sheaf needs an update',
      message: 'Gemini Notebook has changed. Update Sheaf, then sign in.',
    },
    unverified: {
      title: 'Couldn’t reach Gemini Notebook',
      message: 'Check your connection and sign in again.',
    },
    storageFailed: {
      title: 'Couldn’t save your sign-in',
      message: 'Check that this phone has free space, then try again.',
    },
  },
};
