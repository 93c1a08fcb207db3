import type { Catalog } from '../types';

export const thermostat: Catalog<'zh'>['thermostat'] = {
  title: '温控器',
  modes: {
    auto: '自动',
    tempManual: '临时',
    permManual: '持续',
    holiday: '假期',
    geoAway: '外出',
    unknown: '其他模式',
  },
  heating: '供暖中',
  online: '在线',
  offline: '离线',
  noReading: '无读数',
  faults: {
    notFollowing: '设备未按目标温度运行。请检查电池以及是否安装到位。',
    unreachable: '设备没有响应。请检查电池和信号。',
    wrongClock: '设备时间不准，实际供暖可能与此处显示的不一致。请检查它的网络连接。',
    unknown: '设备报告了一个问题。请更新 Tepore 以查看详情。',
  },
  offlineTitle: '温控器已离线',
  offlineMessage: '上次在线：{{time}}。请检查电源和 Wi-Fi。',
  removedTitle: '此温控器已不存在',
  removedMessage: '它已解除配对，或所在家庭不再与你共享。',
  backToHomes: '返回家庭列表',
  unconfirmed: {
    title: '设置未确认',
    message: '温控器使用的设置可能与此处显示的不同。',
  },
};
