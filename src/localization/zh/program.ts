import type { Catalog } from '../types';

export const program: Catalog<'zh'>['program'] = {
  title: '每周程序',
  scenarios: {
    label: '每天的时段数',
    option: {
      other: '{{count}} 个时段',
    },
    reduceTitle: '要改为 4 个时段吗？',
    reduceMessage: '每天保留前四个时段，第四个时段将持续到午夜。保存前，温控器不会有任何变化。',
    reduce: '保留前四个',
  },
  day: '星期',
  editDay: '编辑{{day}}',
  timeline: '{{day}}的时间轴',
  dragHint: '拖动圆点即可调整时间',
  band: {
    title: '{{day}}，时段 {{number}}',
    label: '时段 {{number}}：{{start}} 至 {{end}}，{{temperature}}',
    temperature: '温度',
    start: '开始',
    end: '结束',
    alwaysMidnight: '固定为午夜',
    limits: '可在 {{earliest}} 至 {{latest}} 之间调整。如需更大范围，请先移动相邻时段。',
  },
  copy: {
    open: '将{{day}}复制到其他天',
    title: '将{{day}}复制到',
    presets: '快速选择',
    weekdays: '工作日',
    weekend: '周末',
    allDays: '每天',
    confirm: {
      other: '覆盖 {{count}} 天',
    },
    chooseDay: '请至少选择一天',
  },
  load: {
    open: '从其他温控器导入',
    message: '它的每周程序将替换此处显示的程序，保存后才会生效。',
    loaded: '已导入“{{name}}”的程序，保存后生效。',
  },
  save: '保存程序',
  status: {
    saved: '这是温控器当前的程序',
    confirmed: '已保存，温控器已确认',
    unsaved: '有未保存的更改',
    saving: '正在等待温控器确认…',
    failed: '未获确认，你的更改仍保留在此。',
    unconfirmed: '温控器可能正在运行其他程序',
  },
  conflict: {
    message: '你编辑期间有人更改了此程序。保存将覆盖对方的更改。',
    discard: '放弃我的更改',
  },
};
