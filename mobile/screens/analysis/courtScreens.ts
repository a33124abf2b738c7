// One lazy chunk for both phones' screens. As two, the code they share would be hoisted into the app's start-up.
export { AnalysisMatch } from './AnalysisMatch';
export { AssistScreen } from '@/screens/assistant/AssistScreen';
