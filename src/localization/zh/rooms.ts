import type { Catalog } from '../types';

export const rooms: Catalog<'zh'>['rooms'] = {
  newTitle: '新房间',
  add: '添加房间',
  addFirst: '添加第一个房间',
  added: '已添加{{name}}。',
  edit: '更改设备',
  editHint: '程序和历史记录会保留。移出的阀门将设为 {{temperature}}，之后不再受控。',
  saved: '已保存{{name}}的设备。',
  missing: '此房间已不存在',
  radiators: '散热器',
  noValves: '未找到空闲阀门。在 Zigbee2MQTT 中配对后，它会显示在这里。',
  valveRequired: '请至少选择一个阀门。',
  tooManyDevices: '最多选择 {{limit}} 个。',
  sensors: '传感器（可选）',
  temperature: '温度',
  temperatureHint: '有了传感器，达到目标温度的是整个房间，而不只是散热器附近。',
  window: '窗户',
  windowHint: '其中任一打开时，供暖会暂停。',
  none: '无',
  noneFound: '未找到',
  remove: {
    action: '移除房间',
    title: '移除{{name}}？',
    message:
      '其每周程序、假期、历史和活动记录将为此家庭的所有人删除。阀门将设为 {{temperature}}，之后不再执行程序，也不再启动锅炉。你可以把它们加入其他房间。',
    confirm: '移除并删除',
    done: '已移除{{name}}。',
  },
};
