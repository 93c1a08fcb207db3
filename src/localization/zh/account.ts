import type { Catalog } from '../types';

export const account: Catalog<'zh'>['account'] = {
  title: '账户',
  name: {
    add: '添加你的名字',
    title: '你的名字',
    explanation: '与你共享家庭的人可以看到。',
    label: '名字',
  },
  notifications: {
    title: '通知',
    unavailable: '此手机收不到通知',
    checkSettings: '请在手机设置中允许通知',
    kinds: {
      offline: '温控器离线',
      backOnline: '温控器恢复在线',
      frostRisk: '结冰风险',
      notWarming: '房间没有升温',
      geoAway: '外出与回家',
      invite: '新邀请',
    },
  },
  signOut: {
    action: '退出登录',
    title: '要退出登录吗？',
    confirm: '在此手机上退出',
    message: '供暖会照常运行。此手机将不再接收通知，也不再参与定位。',
  },
  deletion: {
    action: '删除账户',
    warningTitle: '此操作无法撤销',
    warning: '你的名字、邮箱和设置将被清除，所有手机都会退出登录。',
    sharedHomes: '你共享的家庭',
    sharedHomeQuestion: '如何处理“{{home}}”？',
    transferTo: '转让给 {{member}}',
    transferEffect: '供暖程序和历史记录都会保留。',
    deleteHome: '为所有人删除',
    deleteEffect: '其中的温控器将解除配对，并在联网后按默认程序运行。',
    deletedHomes: '随账户一并删除',
    joinedHomes: '你将退出的家庭',
    leaveEffect: '其他成员可继续使用。',
    confirmTitle: '要删除账户吗？',
    confirmMessage: '账户 {{email}} 将被永久清除。',
    confirm: '永久删除',
    done: '你的账户已删除。',
  },
};
