export { VerifyCodeScreen as default } from '@/screens/VerifyCode/VerifyCodeScreen';
