export { SessionSetupScreen as default } from '@/screens/sessions/SessionSetupScreen';
