export const app = {
  name: 'Sheaf',
  tabs: {
    queue: 'Queue',
    queueWithCount_one: 'Queue, {{count, number}} source in progress',
    queueWithCount_other: 'Queue, {{count, number}} sources in progress',
  },
  disclaimer: 'Sheaf is independent and not affiliated with Google.',
  writeFailed: 'Couldn’t save to this phone. Free up some storage and try again.',
  invalidRecords: 'Some saved data couldn’t be read. It was set aside, not deleted.',
  linkFailed: 'Couldn’t open the link.',
  recovery: {
    renderTitle: 'Something went wrong',
    renderMessage: 'Your folders, drafts and queued sources are safe.',
    readFailureTitle: 'Couldn’t open your data',
    readFailureMessage: 'Nothing was changed. Unlock your phone, check its storage and try again.',
    newerFormatTitle: 'Update Sheaf to continue',
    newerFormatMessage: 'Your data was saved by a newer version of Sheaf. It hasn’t been changed.',
  },
};
