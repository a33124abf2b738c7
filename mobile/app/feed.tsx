export { FeedScreen as default } from '@/screens/replays/FeedScreen';
