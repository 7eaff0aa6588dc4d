export const club = {
  linkFailed: 'No app on this phone can open that.',
  saved: { title: 'Want to play', showMore: 'Show more saved clubs' },
  photos: {
    tooLarge: 'That photo is larger than {{megabytes, number}} MB.',
    pickFailed: 'Your photos couldn’t be opened. Check Marram’s access in Settings.',
  },
  report: {
    reasonLabel: 'What’s wrong with it?',
    reasons: {
      spam: 'Spam or advertising',
      offensive: 'Offensive',
      misleading: 'False or misleading',
      other: 'Something else',
    },
    detailsLabel: 'Details',
    detailsHint: 'Optional. Only our editors see your report.',
    detailsInvalid: 'Use {{max, number}} characters or fewer.',
    reasonMissing: 'Choose a reason.',
    send: 'Send report',
    sent: 'Thank you. Our editors will take a look.',
  },
  correction: {
    title: 'Suggest a correction',
    topicLabel: 'What needs correcting?',
    topics: {
      details: 'Name or contacts',
      location: 'Location',
      scorecard: 'Course or card',
      closed: 'Closed for good',
      other: 'Something else',
    },
    textLabel: 'Correction',
    textHint: 'Say what it should be, and where we can check.',
    textInvalid: 'Use {{min, number}} to {{max, number}} characters.',
    send: 'Send to editors',
    sent: 'Thank you. Our editors will check it.',
  },
} as const;
