export const background = {
  progressChannel: 'Sending',
  completionChannel: 'Finished sources',
  sending_one: 'Sending {{count, number}} source',
  sending_other: 'Sending {{count, number}} sources',
  sent_one: '{{count, number}} source added',
  sent_other: '{{count, number}} sources added',
  failed_one: '{{count, number}} source needs attention',
  failed_other: '{{count, number}} sources need attention',
  jobDone: 'Added {{title}}',
  jobFailed: '{{title}} needs attention',
};
