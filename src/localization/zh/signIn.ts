import type { Catalog } from '../types';

export const signIn: Catalog<'zh'>['signIn'] = {
  tagline: '在家时温暖，\n外出时省钱。',
  emailLabel: '邮箱地址',
  requestCode: '获取验证码',
  noPassword: '无需密码。',
  verifyTitle: '登录',
  checkInbox: '请查收邮件',
  codeSent: '6 位验证码已发送至 {{email}}，10 分钟内有效。',
  codeLabel: '登录验证码',
  submitCode: '登录',
  resend: '重新发送验证码',
  resendCountdown: '{{seconds}} 秒后可重新发送',
  codeResent: '新的验证码已发送。',
};
