export { LocationDisclosureScreen as default } from '@/screens/Geolocation/LocationDisclosureScreen';
