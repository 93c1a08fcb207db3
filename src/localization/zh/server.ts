import type { Catalog } from '../types';

export const server: Catalog<'zh'>['server'] = {
  title: '服务器',
  useAnother: '使用其他服务器',
  current: '服务器：{{server}}',
  explanation: '如果你家有自己的 Tepore 服务器，请输入其地址。地址可在邀请邮件中找到。',
  inUse: '当前使用',
  addressLabel: '服务器地址',
  submit: '使用此服务器',
  useDefault: '恢复默认服务器',
  errors: {
    invalid: '请输入类似 heat.example.com 的地址。',
    notHttps: 'Tepore 只使用安全连接，地址必须以 https:// 开头。',
    unreachable: '{{server}} 没有响应。请检查地址和网络连接。服务器还需要有效的 HTTPS 证书。',
    notTepore: '{{server}} 有响应，但它不是 Tepore 服务器。',
    wrongPath: '{{server}} 上没有 Tepore。请去掉地址的最后一部分再试。',
    failing: '{{server}} 暂时出现问题，请稍后再试。',
  },
  switch: {
    title: '切换服务器？',
    target: '新服务器',
    message: '请仅在信任其管理者时切换。你的邮箱地址和家庭数据将存储在该服务器上。',
    signOutEffect: '此手机将退出该服务器的登录。供暖会继续运行。',
    confirm: '切换',
    signOutFailed:
      '{{server}} 未能让此手机退出登录。如果仍要切换，它可能继续发送通知，并把此手机计为在家或外出。',
    confirmAnyway: '仍然切换',
    invalidLinkTitle: '此链接无效',
    invalidLinkMessage: '它没有指向安全的（https）服务器。请索取新的邀请。',
  },
  noPush: {
    title: '提醒将通过邮件发送',
    detail: '此服务器无法向此应用发送通知。',
  },
};
