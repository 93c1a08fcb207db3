import type { Catalog } from '../types';

export const homeList: Catalog<'zh'>['homeList'] = {
  title: '家庭',
  needsAttention: '{{name}}，需要注意',
  emptyTitle: '还没有温控器',
  emptyMessage: '请准备好印在设备上的 12 位配对码。',
  emptySharedMessage: '只有所有者才能在此添加。你可以把温控器添加到自己的家庭。',
  addFirst: '添加第一个温控器',
  addAnother: '添加温控器',
  card: {
    inside: '室温 {{temperature}}',
    setTo: '目标 {{temperature}}',
    heatingOff: '供暖已关闭',
    noFrostProtection: '无防冻保护',
    until: '至 {{time}}',
    untilChanged: '直到你更改',
    untilReturn: '直到有人回家',
    lastSeen: '{{time}}在线',
    holidayScheduled: '假期于 {{time}} 开始',
  },
};
