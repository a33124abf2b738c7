export { ScoreTab as default } from '@/screens/score/ScoreTab';
