export { GeolocationScreen as default } from '@/screens/Geolocation/GeolocationScreen';
