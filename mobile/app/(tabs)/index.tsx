export { ScoreTab as default } from '@/screens/scoring/ScoreTab';
