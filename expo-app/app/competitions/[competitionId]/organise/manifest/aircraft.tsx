export { AircraftScreen as default } from '@/components/manifest/desk/AircraftScreen';
