export { NewMatchScreen as default } from '@/screens/score/NewMatchScreen';
