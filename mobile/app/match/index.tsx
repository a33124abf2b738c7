export { HistoryScreen as default } from '@/screens/me/HistoryScreen';
