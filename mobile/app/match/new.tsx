export { NewMatchScreen as default } from '@/screens/scoring/setup/NewMatchScreen';
