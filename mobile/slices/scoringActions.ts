export { startMatch } from './scoringSlice';
