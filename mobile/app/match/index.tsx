export { HistoryScreen as default } from '@/screens/scoring/HistoryScreen';
