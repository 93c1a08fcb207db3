import type { Catalog } from '../types';

export const notices: Catalog<'zh'>['notices'] = {
  dismiss: '知道了',
  titles: {
    membershipRemoved: '你已被移出{{home}}',
    homeDeleted: '{{home}}已被删除',
    ownershipReceived: '你现在是{{home}}的所有者',
    ecoEnded: '{{home}}的节能已结束',
  },
  messages: {
    membershipRemoved: '所有者不再与你共享其中的温控器。',
    homeDeleted: '所有者已将其删除。其中的壁挂温控器在联网后按默认程序运行。',
    ownershipReceived: '你可以邀请成员、配对温控器并设置其位置。',
    participationEnded: '有一部手机已停止参与（{{member}}）。程序将运行至所有人再次外出。',
    locationOff: '有一部手机关闭了定位（{{member}}）。程序将运行至所有人再次外出。',
    presenceExpired: '有一部手机 48 小时未上报（{{member}}）。程序将运行至所有人再次外出。',
  },
};
