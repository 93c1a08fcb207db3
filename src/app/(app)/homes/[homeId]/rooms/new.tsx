export { NewRoomScreen as default } from '@/screens/RoomForm/NewRoomScreen';
