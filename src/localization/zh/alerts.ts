import type { Catalog } from '../types';

export const alerts: Catalog<'zh'>['alerts'] = {
  frostRisk: {
    title: '结冰风险：{{name}}',
    message: '自 {{time}} 起接近冰点。请为房间供暖，以保护管道。',
    poweredOffMessage: '自 {{time}} 起接近冰点，且温控器已关闭。请开启温控器，以保护管道。',
  },
  notWarming: {
    title: '“{{name}}”没有升温',
    message: '已供暖超过 2 小时，仍无效果。请检查锅炉和窗户。',
  },
  backOnline: {
    title: '“{{name}}”已恢复在线',
    message: '已于 {{time}} 重新连接。',
  },
};
