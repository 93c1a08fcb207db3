export { DeleteAccountScreen as default } from '@/screens/DeleteAccount/DeleteAccountScreen';
