export { BlockedScreen as default } from '@/screens/moderation/BlockedScreen';
