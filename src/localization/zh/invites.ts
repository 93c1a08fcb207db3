import type { Catalog } from '../types';

export const invites: Catalog<'zh'>['invites'] = {
  title: '邀请',
  buttonLabel: {
    other: '邀请，{{count}} 个待处理',
  },
  emptyTitle: '没有邀请',
  emptyMessage: '如需加入家庭，请让所有者邀请 {{email}}。',
  loadFailed: '无法加载你的邀请',
  badge: '邀请',
  invitedBy: '{{owner}} 邀请你一起控制供暖。',
  namedOwner: '{{name}}（{{email}}）',
  accept: '接受',
  acceptLabel: '接受“{{home}}”的邀请',
  accepted: '你已加入“{{home}}”。',
  decline: '拒绝',
  declineLabel: '拒绝“{{home}}”的邀请',
  declined: '你已拒绝“{{home}}”的邀请。',
};
