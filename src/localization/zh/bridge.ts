import type { Catalog } from '../types';

export const bridge: Catalog<'zh'>['bridge'] = {
  title: 'Zigbee 网桥',
  introTitle: '使用你现有的阀门',
  introMessage: '网桥与 Zigbee2MQTT 一同运行。',
  loadFailed: '无法加载网桥',
  add: {
    title: '添加',
    room: '房间',
    roomHint: '使用网桥找到的阀门',
    thermostatHint: '使用标签上的代码',
    bridgeHint: '用于散热器阀门、传感器和锅炉继电器',
    fromEmptyState: '我有 Zigbee 散热器阀门',
  },
  none: {
    title: '没有 Zigbee 网桥',
    message: '网桥可将阀门、传感器和锅炉接入此家庭。',
    action: '连接网桥',
  },
  connect: {
    commandTitle: '在那台计算机上运行',
    share: '分享命令',
    shareFailed: '无法分享。请手动输入命令。',
    waiting: '正在等待网桥…',
    codeLifetime: '代码仅可使用一次，{{time}} 前有效。',
    expired: '代码已过期。',
    newCode: '获取新代码',
    accepted: '代码已接受，正在启动…',
    acceptedHint: '如果网桥没有自行启动，请运行上面的命令。',
    connected: '网桥已连接',
    found: '已找到 {{valves}}。',
    againTitle: '此家庭已有网桥',
    again: '运行命令前请先停止它。房间、程序和历史记录都会保留。',
    otherHome: '使用其他家庭',
  },
  install: {
    title: '如何安装网桥',
    before:
      '你需要家中一台常开的计算机，装有 Zigbee2MQTT 2.15 和 Python 3.11 或更高版本。在其上的 Tepore 源代码目录中运行：',
    after: '然后运行带有你的代码的命令。docs/first-room.md 说明了如何开机自启。',
  },
  faults: {
    offline: {
      title: '网桥已离线',
      message: '如果它仍在运行，会继续按程序供暖。请确认其计算机已开机并联网。',
    },
    zigbeeDown: {
      title: 'Zigbee2MQTT 无响应',
      message: '网桥无法连接阀门或锅炉。请重启 Zigbee2MQTT。',
    },
    boilerNotFollowing: {
      title: '请检查锅炉',
      message: '其继电器未按要求开关。请检查电源和 Zigbee 信号。',
    },
  },
  remove: {
    action: '移除网桥',
    title: '移除 Zigbee 网桥？',
    rooms: '这会为此家庭的所有人删除{{rooms}}，包括程序和历史记录，且无法撤销。',
    noRooms: '以后可以用新代码重新连接。',
    valves: '网桥各房间的阀门将设为 {{temperature}}，之后不再执行任何程序。',
    offline: '网桥已离线，重新连接前会照旧供暖。',
    done: '网桥已移除。',
  },
};
