import type { Catalog } from '../types';

export const sharing: Catalog<'zh'>['sharing'] = {
  title: '共享',
  members: '成员',
  roles: {
    owner: '所有者',
    member: '成员',
  },
  ownerOnly: '只有所有者才能邀请或移除成员。',
  homeRemovedTitle: '此家庭已不可用',
  homeRemovedMessage: '它已被删除，或不再与你共享。',
  form: {
    title: '共享此家庭',
    message: '成员可以查看和控制所有温控器。只有你能邀请他人或解除配对。',
    emailLabel: '邮箱地址',
    send: '发送邀请',
    sent: '已邀请 {{email}}。',
  },
  invited: {
    title: '已邀请',
    loadFailed: '无法加载邀请',
    expiresIn: {
      other: '{{count}} 天后过期',
    },
    expiresSoon: '一天内过期',
    expired: '已过期',
    declined: '已拒绝',
    revoke: '撤回',
    revokeLabel: '撤回对 {{email}} 的邀请',
    revoked: '已撤回对 {{email}} 的邀请。',
    resend: '再次邀请',
    dismiss: '从列表中移除',
    mail: {
      sending: '正在发送邮件…',
      delayed: '邮件尚未发出，Tepore 会继续尝试。',
      refused: '邮件被拒收，请检查地址。',
    },
  },
  remove: {
    action: '移出家庭',
    title: '要移除 {{member}} 吗？',
    message: '对方将无法再查看或控制“{{home}}”的温控器。',
    done: '已移除 {{member}}。',
  },
  transfer: {
    action: '转让所有权',
    message: '你仍是“{{home}}”的成员。只有新所有者才能邀请他人、解除温控器配对或将家庭转回给你。',
    newOwner: '新所有者',
    chooseOwner: '请先选择新所有者。',
    done: '{{member}} 已成为“{{home}}”的所有者。',
  },
};
