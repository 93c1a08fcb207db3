export { DevicesScreen as default } from '@/screens/Devices/DevicesScreen';
