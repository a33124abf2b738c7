export { MapTab as default } from '@/screens/map/MapTab';
