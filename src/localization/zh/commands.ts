import type { Catalog } from '../types';

export const commands: Catalog<'zh'>['commands'] = {
  sending: '正在发送…',
  outcomes: {
    acked: '“{{name}}”已确认更改。',
    failed: '更改失败，“{{name}}”没有响应。',
    unknown: '结果未知，“{{name}}”可能未收到更改。',
    cancelled: '对“{{name}}”的更改已中断。',
    undelivered: '更改失败，未送达{{name}}。',
  },
  roomsFailed: '{{names}}的更改失败或未确认。',
  blocks: {
    noConnection: '没有网络连接，无法控制。',
    offline: '温控器离线，无法控制。',
    poweredOff: '开启温控器后才能调节供暖。',
  },
  submittedAt: '发送时间：{{time}}。',
  resumeUnconfirmed: '{{names}}尚未确认。在设备响应之前，供暖可能仍保持节能温度。',
};
