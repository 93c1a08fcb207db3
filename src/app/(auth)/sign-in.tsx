export { SignInScreen as default } from '@/screens/SignIn/SignInScreen';
