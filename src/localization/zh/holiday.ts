import type { Catalog } from '../types';

export const holiday: Catalog<'zh'>['holiday'] = {
  title: '假期',
  summary: {
    active: '进行中',
    scheduled: '已安排',
    unplannedTitle: '要出远门？',
    unplannedMessage: '出行期间调低温度，结束后自动恢复。',
    daysLeft: {
      other: '还剩 {{count}} 天',
    },
    timeLeft: '还剩{{duration}}',
    startsInDays: {
      other: '{{count}} 天后开始',
    },
    startsInTime: '{{duration}}后开始',
    resumes: '将于{{day}} {{time}} 恢复{{mode}}模式。',
    poweredOff: '温控器关闭期间，假期不提供防冻保护，供暖也不会恢复。',
  },
  starts: '开始',
  ends: '结束',
  startsNow: '保存后假期立即开始。',
  endBeforeStart: '结束时间必须晚于开始时间。',
  endInPast: '结束时间必须晚于当前时间。',
  action: '外出期间',
  antifreeze: '防冻',
  antifreezeTemperature: '防冻温度',
  antifreezeRange: '{{minimum}} 至 {{maximum}}',
  lowestSetpoint: '此温控器可保持的最低温度',
  noFrostProtection: '关闭供暖后没有防冻保护，管道可能冻结。',
  everyRoom: '应用到所有房间',
  replacesHolidays: '将替换{{names}}已设置的假期。',
  unchanged: '此假期已保存。',
  offTitle: '要关闭供暖吗？',
  confirmOff: '不防冻，仍然保存',
  cancel: '取消假期',
  cancelTitle: '要取消假期吗？',
  cancelMessage: '{{names}}将恢复平时的供暖。',
  confirmCancel: '确认取消',
  keep: '保留假期',
  results: {
    title: '各房间的结果',
    waiting: '正在等待温控器…',
    holiday: {
      succeeded: '假期已保存',
      failed: '{{names}}的假期未获确认。',
    },
    cancelHoliday: {
      succeeded: '假期已取消',
      failed: '{{names}}的取消操作未获确认。',
    },
    retry: {
      other: '重试 {{count}} 个房间',
    },
  },
};
