export { EditRoomScreen as default } from '@/screens/RoomForm/EditRoomScreen';
