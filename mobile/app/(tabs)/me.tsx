export { MeTab as default } from '@/screens/me/MeTab';
