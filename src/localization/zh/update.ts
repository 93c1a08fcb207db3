import type { Catalog } from '../types';

export const update: Catalog<'zh'>['update'] = {
  title: '请更新 Tepore',
  message: '此版本过旧，无法控制供暖。在此期间，温控器会继续按原有设置运行。',
  openStore: '获取更新',
  serverOlder: 'Tepore 服务器的版本较旧，可能不支持此操作。请联系管理员更新。',
  unknownMode: '此房间当前的模式无法在此版本中显示。',
  unknownAlert: {
    title: '{{name}}需要注意',
    message: '请更新 Tepore 以查看此提醒。',
  },
};
