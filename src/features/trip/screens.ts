export { NotFound as TripScreen } from '@/ui';
