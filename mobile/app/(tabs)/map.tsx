export { MapTab as default } from '@/screens/venues/MapTab';
