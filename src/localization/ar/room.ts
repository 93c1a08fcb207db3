import type { Catalog } from '../types';

export const room: Catalog<'ar'>['room'] = {
  health: {
    noReading: {
      title: 'لا توجد قراءة حرارة من {{name}}',
      message:
        'تحقق من المستشعر وبطارياته. إلى أن يعود للعمل، قد تكون الغرفة أبرد أو أدفأ من اللازم.',
    },
    roomSensorSilent: {
      title: 'مستشعر الغرفة في {{name}} لا يستجيب',
      message: 'تستخدم الصمامات قراءاتها مؤقتًا. تحقق من بطاريات المستشعر وإشارته.',
    },
    lowBattery: {
      title: 'يحتاج {{name}} إلى بطاريات جديدة',
      level: 'مستواها {{level}}. استبدلها قريبًا لتستمر التدفئة في العمل.',
      advice: 'استبدلها قريبًا لتستمر التدفئة في العمل.',
      device: '{{title}}: {{device}}',
    },
    labels: {
      noReading: 'لا قراءة',
      roomSensorSilent: 'المستشعر صامت',
      lowBattery: 'البطارية منخفضة',
      battery: 'البطارية',
      batteryLevel: 'البطارية {{level}}',
      batteryGood: 'جيدة',
    },
  },
  settings: {
    preheat: {
      title: 'التدفئة المسبقة',
      label: 'دفء في الموعد',
      help: 'تبدأ التدفئة مبكرًا وتتعلم الوقت الذي تحتاجه هذه الغرفة.',
    },
    windowPause: {
      title: 'النافذة المفتوحة',
      label: 'إيقاف التدفئة مؤقتًا',
      help: 'عندما يدل مستشعر نافذة أو صمام أو هبوط سريع في الحرارة على نافذة مفتوحة.',
    },
    allOn: 'تشغيل في كل الغرف',
    allOff: 'إيقاف في كل الغرف',
    needsUpdate: 'حدّث منظم الحرارة هذا لاستخدام هذه الميزة.',
  },
  offer: {
    title: 'هل تريد تدفئة {{name}} في الموعد؟',
    message:
      'تبدأ التدفئة المسبقة مبكرًا لتكون الغرفة دافئة عند بداية الفترة. يمكنك تغيير ذلك في الإعدادات.',
    accept: 'تشغيل',
  },
  preheating: 'تدفئة مسبقة',
  preheatingFor: 'تدفئة مسبقة لموعد {{time}}',
  warmBy: '{{temperature}} بحلول {{time}}',
  startedEarly: 'بدأت قبل الموعد بـ {{duration}}',
  expected: '{{temperature}} نحو {{time}}',
  lateForDue: 'لن تدفأ في الموعد، والمتوقع نحو {{time}}',
  lateForChange: 'لن تبلغ {{temperature}} قبل التغيير التالي',
  windowOpen: 'نافذة مفتوحة',
  pausedUntil: 'متوقفة حتى {{time}}',
  pausedUntilClosed: 'متوقفة حتى تُغلق النافذة',
  heatNow: 'تدفئة الآن',
  heatNowIn: 'تدفئة {{name}} الآن',
};
