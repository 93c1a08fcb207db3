import type { Catalog } from '../types';

export const addThermostat: Catalog<'zh'>['addThermostat'] = {
  title: '添加温控器',
  scan: '扫描标签',
  scanAlternative: '或在下方输入配对码。',
  scanInstruction: '将相机对准温控器标签上的二维码。',
  scanUnrecognized: '这不是温控器标签上的二维码。',
  typeInstead: '手动输入配对码',
  codeLabel: '配对码',
  nameLabel: '名称',
  namePlaceholder: '例如：客厅',
  homeLabel: '家庭',
  newHome: '新建家庭',
  homeNameLabel: '家庭名称',
  defaultHomeName: '我的家',
  timeZoneHint: '程序按此时区运行。',
  submit: '配对温控器',
  paired: '“{{name}}”已配对。',
  alreadyPaired: '此温控器已属于你，名为“{{name}}”。',
  loadingHomes: '仍在加载你的家庭。',
};
