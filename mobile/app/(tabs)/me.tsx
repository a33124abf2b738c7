export { MeTab as default } from '@/screens/account/MeTab';
