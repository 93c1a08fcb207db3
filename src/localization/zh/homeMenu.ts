import type { Catalog } from '../types';

export const homeMenu: Catalog<'zh'>['homeMenu'] = {
  open: '“{{home}}”的选项',
  ownedBy: '由 {{owner}} 与你共享',
  memberCount: {
    other: '{{count}} 位成员',
  },
  rename: '重命名家庭',
  nameLabel: '家庭名称',
  timeZone: {
    title: '要切换到 {{zone}} 时间吗？',
    message: '此家庭的所有程序都将按 {{zone}} 时间运行，当地现在是 {{time}}。',
    confirm: '更改时区',
  },
  leave: {
    action: '退出家庭',
    title: '要退出“{{home}}”吗？',
    message: '你将无法再查看或控制其中的温控器。重新加入需要新的邀请。',
    done: '你已退出“{{home}}”。',
  },
  delete: {
    action: '删除家庭',
    title: '要删除“{{home}}”吗？',
    message:
      '所有成员都将失去此家庭。所有房间的程序和历史记录都将清除。壁挂温控器将解除配对并按默认程序运行。此操作无法撤销。',
    done: '“{{home}}”已删除。',
    offlineNote: '离线的温控器在重新连接前会保留现有设置。',
  },
};
