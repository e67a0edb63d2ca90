export const milestones = {
  greeting: 'Greetings from',
  stampKm: 'km {{km}}',
  postcardLabel: 'Postcard from {{milestone}}, at km {{km}}',
  share: 'Share',
  shareTitle: 'Share your postcard from {{milestone}}',
  shareHeadline: 'I walked {{km}} km to {{milestone}}',
  shareAppeal: 'My virtual walk helps pay school fees for students in Kenya. Will you sponsor me?',
  shareLink: 'Send your link too',
  shareLinkMessage:
    "I've reached {{milestone}} on my virtual walk to pay school fees for students in Kenya. Will you sponsor me? {{url}}",
} as const;
