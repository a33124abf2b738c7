export const feed = {
  title: 'Public feed',
  empty: 'No replays yet',
  emptyDetail: 'Finish a match and choose Publish to put it here.',
  more: 'Show more',
  refresh: 'Refresh',
  like: 'Like. Likes: {{likes}}',
} as const;
