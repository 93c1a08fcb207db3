import type { Catalog } from '../types';

export const devices: Catalog<'zh'>['devices'] = {
  title: '设备',
  rooms: '房间',
  unassigned: '尚未加入房间',
  addToRoom: '将 {{name}} 加入房间',
  addToNamedRoom: '加入{{name}}',
  ownerOnly: '只有所有者可以更改房间、锅炉和网桥。',
  valveCount: {
    other: '{{count}} 个阀门',
  },
  sensor: '传感器',
  window: '窗户',
  state: {
    battery: '电量 {{percent}}',
    batteryLow: '电量低',
    unreachable: '无响应',
    open: '已打开',
    closed: '已关闭',
    on: '开',
    off: '关',
  },
  boiler: {
    on: '锅炉运行中',
    off: '锅炉已关闭',
    unknown: '锅炉状态未知',
    none: '未设置锅炉继电器',
    noneHint: '设置后，房间需要供暖时 Tepore 会启动锅炉。',
    relay: '由“{{name}}”控制',
    forRooms: '为{{rooms}}供暖，自 {{time}} 起',
    startsSoon: '即将为{{rooms}}启动',
  },
  relay: {
    title: '锅炉继电器',
    hint: '请选择与锅炉相连的继电器。',
    noneFound: '未找到继电器。在 Zigbee2MQTT 中配对后，它会显示在这里。',
    confirmTitle: '“{{name}}”控制的是锅炉吗？',
    confirmMessage:
      '只要有房间需要供暖，Tepore 就会开启它，夜间或无人在家时也一样，其余时间保持关闭。请确认它没有为其他设备供电。',
    confirm: '是，它控制锅炉',
    replaceNote: '当前继电器会先被关闭。',
    remove: '移除继电器',
    removeTitle: '停止控制锅炉？',
    removeMessage: '锅炉继电器将被关闭。若没有其他设备启动锅炉，散热器将不会变热，也没有防冻保护。',
  },
  bridge: {
    title: '网桥',
    connected: {
      other: '已连接 · {{count}} 台设备',
    },
    lastSeen: '离线 · 上次在线 {{time}}',
    unconfirmed: '尚未确认最近的更改',
    reconnect: '重新连接',
    reconnectHint: '适用于更换计算机或配置文件丢失',
  },
  childLock: {
    title: '童锁',
    label: '{{name}} 的童锁',
    hint: '锁定阀门旋钮',
    pending: '正在等待阀门…',
  },
  notices: {
    silentTitle: '{{name}}有设备无响应',
    silent: '请检查 {{devices}} 的电池和信号。',
  },
};
