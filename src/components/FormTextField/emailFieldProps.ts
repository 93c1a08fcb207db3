import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_FIELD_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} as const;
