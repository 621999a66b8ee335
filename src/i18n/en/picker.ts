export const picker = {
  title: 'Choose notebook',
  search: 'Search notebooks',
  newNotebook: 'New notebook',
  sections: {
    recent: 'Recent',
    pinned: 'Pinned',
    all: 'All notebooks',
  },
  sourcesUsed: 'Sources used',
  usage: '{{used, number}} of {{limit, number}}',
  usageInFull: '{{used, number}} of {{limit, number}} sources',
  archived: 'Archived',
  unavailable: {
    full: 'Full. Remove a source first.',
    viewOnly: 'View only. You can’t add sources.',
  },
  openNotebook: 'Open {{title}} in Gemini Notebook',
  noResultsHint: 'Check the spelling, or create a notebook with this name.',
  empty: 'No notebooks yet',
  emptyHint: 'Create one to send your first source.',
  allArchived: 'Your notebooks are all archived',
  allArchivedHint: 'Search to find one, or create a new one.',
  offlineHint: 'Your notebooks load when you reconnect.',
  creation: {
    name: 'Notebook name',
    errors: {
      offline: 'Connect to create a notebook',
      failed: 'Couldn’t create the notebook. Try again.',
      unconfirmed: 'Gemini Notebook hasn’t answered yet. Try again; it won’t be created twice.',
      limitReached: 'You’ve reached Gemini Notebook’s limit. Delete a notebook there first.',
    },
  },
};
