export { RoomDevicesScreen as default } from '@/screens/Devices/RoomDevicesScreen';
