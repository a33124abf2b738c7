export { PlansTab as default } from '@/screens/plans/PlansTab';
