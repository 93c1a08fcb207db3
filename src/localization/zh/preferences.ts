import type { Catalog } from '../types';

export const preferences: Catalog<'zh'>['preferences'] = {
  title: '显示',
  automatic: '自动',
  automaticDescription: '跟随手机设置',
  temperatureScale: '温度单位',
  celsius: '摄氏度',
  fahrenheit: '华氏度',
  clock: '时间格式',
  twelveHour: '12 小时制',
  twentyFourHour: '24 小时制',
  language: '语言',
  secondScale: '显示第二温标',
};
