import type { Catalog } from '../types';

export const room: Catalog<'zh'>['room'] = {
  health: {
    noReading: {
      title: '“{{name}}”没有温度读数',
      message: '请检查传感器及其电池。恢复之前，房间可能过冷或过热。',
    },
    roomSensorSilent: {
      title: '“{{name}}”的室温传感器没有响应',
      message: '阀门暂时使用自己的读数。请检查传感器的电池和信号。',
    },
    lowBattery: {
      title: '“{{name}}”需要更换电池',
      level: '电量剩余 {{level}}。请尽快更换，以免供暖中断。',
      advice: '请尽快更换，以免供暖中断。',
      device: '{{title}}：{{device}}',
    },
    labels: {
      noReading: '无读数',
      roomSensorSilent: '传感器无响应',
      lowBattery: '电量不足',
      battery: '电池',
      batteryLevel: '电量 {{level}}',
      batteryGood: '良好',
    },
  },
  settings: {
    preheat: {
      title: '预热',
      label: '准时变暖',
      help: '提前开始供暖，并学习这个房间需要多久。',
    },
    windowPause: {
      title: '开窗',
      label: '暂停供暖',
      help: '当门窗传感器、阀门或温度骤降表明窗户已打开时。',
    },
    allOn: '在所有房间开启',
    allOff: '在所有房间关闭',
    needsUpdate: '请更新此温控器以使用该功能。',
  },
  offer: {
    title: '让“{{name}}”准时变暖？',
    message: '预热会提前开始，让房间在时段开始时已经暖和。你可以在设置中更改。',
    accept: '开启预热',
  },
  preheating: '预热中',
  preheatingFor: '预热中，{{time}} 前变暖',
  warmBy: '{{time}} 前达到 {{temperature}}',
  startedEarly: '提前 {{duration}} 开始',
  expected: '约 {{time}} 达到 {{temperature}}',
  lateForDue: '无法准时达到，预计约 {{time}}',
  lateForChange: '下次变化前无法达到 {{temperature}}',
  windowOpen: '窗户已打开',
  pausedUntil: '暂停至 {{time}}',
  pausedUntilClosed: '暂停至窗户关闭',
  heatNow: '立即供暖',
  heatNowIn: '立即为“{{name}}”供暖',
};
