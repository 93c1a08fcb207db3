export { InvitesScreen as default } from '@/screens/Invites/InvitesScreen';
