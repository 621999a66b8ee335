export const queue = {
  title: 'Import Queue',
  importFiles: 'Import files',
  retryAllFailed: 'Retry all failed',
  cancelAll: 'Cancel all',
  clear: 'Clear',
  actionFailed: 'That didn’t work, and nothing changed. Try again.',
  importFailed: 'Couldn’t add those files. Try again.',
  tooManyFiles: 'That’s too many files at once. Choose fewer.',
  chunkCount_one: '{{count, number}} part',
  chunkCount_other: '{{count, number}} parts',
  missingNotebook: 'Unavailable notebook',
  sections: {
    active: 'In progress',
    failed: 'Needs attention',
    finished: 'Done',
  },
  empty: {
    title: 'Nothing in the queue',
    message: 'Sources you send show up here.',
  },
  banners: {
    offline_one: '{{count, number}} source will send when you reconnect.',
    offline_other: '{{count, number}} sources will send when you reconnect.',
    signedOut_one: '{{count, number}} source will send after you sign in.',
    signedOut_other: '{{count, number}} sources will send after you sign in.',
    rateLimited: 'Sending continues in {{countdown}}.',
    reconnectedTitle: 'You’re online',
    reconnected_one: '{{count, number}} source couldn’t connect earlier.',
    reconnected_other: '{{count, number}} sources couldn’t connect earlier.',
    retryNow: 'Retry now',
  },
  status: {
    queued: 'Queued',
    preparing: 'Preparing',
    splitting: 'Splitting',
    uploading: 'Uploading',
    verifying: 'Checking if it arrived',
    processing: 'Processing',
    done: 'Done',
    waitingForNetwork: 'Waiting for network',
    waitingForSignIn: 'Waiting for sign-in',
    waitingForWifi: 'Waiting for Wi-Fi',
    waitingForRetry: 'Retry {{retryNumber}} of {{maxRetryCount}} in {{countdown}}',
    cancelled: 'Cancelled',
    cancelledAfterArrival: 'Cancelled, but it had arrived',
    cancelledUnconfirmed: 'Cancelled, but it may have arrived',
    cancelledAfterChunks:
      'Cancelled, {{arrivedCount, number}} of {{chunkCount, number}} parts arrived',
    cancelledAfterUnconfirmedChunk:
      'Cancelled, {{arrivedCount, number}} of {{chunkCount, number}} parts arrived, maybe 1 more',
  },
  actions: {
    retry: 'Retry',
    cancel: 'Cancel',
    delete: 'Delete local copy',
    move: 'Move to…',
    resend: 'Re-send',
    sendAsLink: 'Send as link',
    openNotebook: 'Open notebook',
    confirmArrival: 'It’s there',
    sendAgain: 'Send again',
  },
  moveTitle: 'Send to another notebook',
  resendTitle: 'Send a second copy to',
  deleteDialog: {
    title: 'Delete local copy?',
    message: 'This removes it from Sheaf. Anything already sent stays in your notebook.',
  },
  clearDialog: {
    title: 'Clear done and cancelled sources?',
    message: 'This removes their local copies. Anything already sent stays in your notebooks.',
  },
  cancelAllDialog: {
    title: 'Cancel everything in progress?',
    message:
      'Parts that have already arrived stay in your notebooks. You can retry the rest later.',
    dismiss: 'Keep sending',
  },
  errors: {
    network: {
      title: 'Couldn’t reach Gemini Notebook',
      advice: 'Check your connection, then retry.',
    },
    serverError: {
      title: 'Gemini Notebook had a problem',
      advice: 'The fault is on its side. Retry in a few minutes.',
    },
    rateLimited: {
      title: 'Gemini Notebook is limiting requests',
      advice: 'Your account has sent a lot in a short time. Wait a while, then retry.',
    },
    regionBlocked: {
      title: 'Gemini Notebook isn’t available here',
      advice: 'It blocks this region or network. Turn off any VPN or change network, then retry.',
    },
    protocolChanged: {
      title: 'Gemini Notebook has changed',
      advice: 'Sheaf couldn’t understand its reply. Update Sheaf, then retry.',
    },
    notebookFull: {
      title: 'This notebook is full',
      advice:
        'Move this to another notebook, or remove some sources and retry. Each part takes a slot.',
    },
    notebookNotFound: {
      title: 'This notebook no longer exists',
      advice: 'It was deleted, or is no longer shared with you. Move this to another notebook.',
    },
    notebookReadOnly: {
      title: 'This notebook is view-only',
      advice: 'Move this to another notebook, or ask its owner for edit access and retry.',
    },
    rejected: {
      title: 'Gemini Notebook refused this source',
      advice: 'It gave no reason. Retry, or send a shorter version.',
    },
    linkRejected: {
      title: 'Gemini Notebook can’t import this link',
      advice: 'The page may be private, or the video may have no captions. Paste its text instead.',
    },
    formatRefused: {
      title: 'Format not supported',
      advice: 'Gemini Notebook refused this file. Save it in another format, such as PDF or MP3.',
    },
    processingFailed: {
      title: 'Gemini Notebook couldn’t process this',
      advice: 'It may be copy-protected, damaged or too long. Retry, or send another copy.',
    },
    processingTimeout: {
      title: 'Processing is taking too long',
      advice: 'It arrived, but Gemini Notebook hasn’t finished with it. Retry to check again.',
    },
    unconfirmed: {
      title: 'Not sure this arrived',
      advice:
        'The reply was lost and the notebook has changed since. Look there before you send it again.',
    },
    pageUnreachable: {
      title: 'Couldn’t load this page',
      advice: 'Check your connection and retry, or let Gemini Notebook fetch the link.',
    },
    pageNotFound: {
      title: 'This page doesn’t exist',
      advice: 'Check the address. If it’s right, let Gemini Notebook try the link.',
    },
    webPageTooLarge: {
      title: 'This page is too large to read here',
      advice: 'Send it as a link, and Gemini Notebook will fetch it.',
    },
    noArticle: {
      title: 'No article found on this page',
      advice:
        'It may need a sign-in or scripts. Send it as a link, and Gemini Notebook will fetch it.',
    },
    articleTooLong: {
      title: 'This article is too long for one source',
      advice: 'Send it as a link, or retry with Sheaf Pro to split it into parts.',
    },
    diskFull: {
      title: 'This phone is out of storage',
      advice: 'Free up some space, then retry.',
    },
    splitCrashed: {
      title: 'Sheaf closed while splitting this file',
      advice: 'It probably ran out of memory. Split the file on a computer and send the parts.',
    },
    unexpected: {
      title: 'Sheaf couldn’t finish this',
      advice: 'Its local copy may be missing. Retry, or add the source again.',
    },
    unreadable: {
      title: 'This file can’t be read',
      advice:
        'It’s empty, incomplete or not the format its name says. Download or export it again.',
    },
    invalidEncoding: {
      title: 'This text encoding can’t be read',
      advice: 'The file isn’t valid UTF-8 or UTF-16. Save it as UTF-8 and send it again.',
    },
    passwordProtected: {
      title: 'This file needs a password',
      advice: 'Save a copy without the password and send that.',
    },
    fileTooLarge: {
      title: 'This file is too large to send',
      advice:
        'Gemini Notebook takes up to {{maxSize}}, and this format can’t be split. Compress or shorten it.',
    },
    tooLargeToSplit: {
      title: 'This PDF is too large to split here',
      advice:
        'This phone doesn’t have enough memory. Split it on a computer into files under {{maxSize}}.',
    },
    pageTooLarge: {
      title: 'One page is above your split limit',
      advice: 'Raise the megabytes per part in Settings and retry, or compress the PDF.',
    },
    tooManyChunks: {
      title: 'This would make too many parts',
      advice: 'Raise the split limits in Settings and retry, or send a smaller file.',
    },
  },
};
