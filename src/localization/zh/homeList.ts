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
    lastSeen: '{{time}}在线',
  },
  summary: {
    heating: {
      other: '{{count}} 个房间正在供暖',
    },
    turnedDown: {
      other: '{{count}} 个房间已调低',
    },
    idle: '当前未供暖',
    offline: '没有房间在线',
    range: '室内 {{minimum}} 至 {{maximum}}',
    end: {
      setback: '我回来了',
      boost: '停止',
      holiday: '结束假期',
      holidayPause: '结束暂停',
    },
  },
  plan: {
    title: '计划',
    message: '一次性更改，每周程序保持不变。',
  },
  otherHome: {
    show: '查看',
    frostMessage: '{{names}}接近冰点。',
  },
  order: {
    title: '调整房间顺序',
    message: '所有成员都会看到此顺序。',
    moveUp: '上移{{name}}',
    moveDown: '下移{{name}}',
  },
};
