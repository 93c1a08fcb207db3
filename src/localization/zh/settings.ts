import type { Catalog } from '../types';

export const settings: Catalog<'zh'>['settings'] = {
  title: '设置',
  name: {
    label: '名称',
    save: '保存名称',
    saved: '名称已保存',
  },
  offset: {
    title: '温度校正',
    preview: '传感器 {{raw}} · 显示为 {{corrected}}',
    noReading: '传感器暂无读数',
  },
  eco: {
    title: '节能温度',
    caption: '所有人外出时',
    adjusted: '此温控器无法设为 {{chosen}}，将按 {{applied}} 运行。',
  },
  device: {
    title: '设备',
    serial: '序列号',
    firmware: '固件',
    unknownFirmware: '未上报',
  },
  unpair: {
    action: '解除配对',
    title: '要解除“{{name}}”的配对吗？',
    message:
      '它的每周程序、假期、历史记录和操作记录将对所有成员删除。温控器将按默认程序运行，并可用配对码重新配对。',
    confirm: '解除配对并删除',
    done: '“{{name}}”已解除配对。',
    offlineMessage:
      '它的每周程序、假期、历史记录和操作记录将对所有成员删除。它目前离线，暂时保留现有设置。重新连接后，它将按默认程序运行，并可用配对码重新配对。',
  },
};
