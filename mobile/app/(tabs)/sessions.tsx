export { SessionsTab as default } from '@/screens/sessions/SessionsTab';
