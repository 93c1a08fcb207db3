import type { Language } from '../src/localization/languages';

interface PermissionTexts {
  camera: string;
  locationWhenInUse: string;
  locationAlways: string;
  motion: string;
}

/** The texts of the iOS permission prompts. Android writes its own. */
export const permissionTexts: Record<Language, PermissionTexts> = {
  en: {
    camera: 'Tepore uses the camera to read the pairing code on your thermostat’s label.',
    locationWhenInUse:
      'Tepore uses your location to place your home on the map and to tell whether you are there.',
    locationAlways:
      'Tepore turns the heating down when everyone is out, even while the app is closed. It sends only “home” or “away”, never your position.',
    motion:
      'Tepore’s location component can read motion activity. Tepore does not request or store it.',
  },
  it: {
    camera:
      'Tepore usa la fotocamera per leggere il codice di abbinamento sull’etichetta del termostato.',
    locationWhenInUse:
      'Tepore usa la tua posizione per collocare la casa sulla mappa e capire se sei a casa.',
    locationAlways:
      'Tepore abbassa il riscaldamento quando sono tutti fuori, anche ad app chiusa. Invia solo «a casa» o «fuori», mai la tua posizione.',
    motion:
      'Il componente di localizzazione di Tepore può leggere i dati di movimento. Tepore non li richiede e non li conserva.',
  },
  de: {
    camera: 'Tepore liest mit der Kamera den Kopplungscode auf dem Etikett deines Thermostats.',
    locationWhenInUse:
      'Tepore nutzt deinen Standort, um dein Zuhause auf der Karte zu markieren und zu erkennen, ob du dort bist.',
    locationAlways:
      'Tepore senkt die Temperatur, wenn niemand zu Hause ist, auch bei geschlossener App. Gesendet wird nur „zu Hause“ oder „abwesend“, nie dein Standort.',
    motion:
      'Die Standortkomponente von Tepore kann Bewegungsdaten lesen. Tepore fragt sie nicht ab und speichert sie nicht.',
  },
  fr: {
    camera:
      'Tepore utilise l’appareil photo pour lire le code d’association sur l’étiquette de votre thermostat.',
    locationWhenInUse:
      'Tepore utilise votre position pour placer votre domicile sur la carte et savoir si vous y êtes.',
    locationAlways:
      'Tepore baisse le chauffage quand tout le monde est sorti, même si l’app est fermée. Seule votre présence ou votre absence est transmise, jamais votre position.',
    motion:
      'Le composant de localisation de Tepore peut lire les données de mouvement. Tepore ne les demande pas et ne les conserve pas.',
  },
  es: {
    camera:
      'Tepore usa la cámara para leer el código de vinculación de la etiqueta del termostato.',
    locationWhenInUse:
      'Tepore usa tu ubicación para situar tu casa en el mapa y saber si estás en ella.',
    locationAlways:
      'Tepore baja la calefacción cuando no hay nadie en casa, incluso con la app cerrada. Solo envía «en casa» o «fuera», nunca tu ubicación.',
    motion:
      'El componente de ubicación de Tepore puede leer los datos de movimiento. Tepore no los solicita ni los guarda.',
  },
  zh: {
    camera: 'Tepore 使用相机读取温控器标签上的配对码。',
    locationWhenInUse: 'Tepore 使用你的位置在地图上标记你的家，并判断你是否在家。',
    locationAlways:
      '所有人外出时，即使应用已关闭，Tepore 也会调低供暖温度。它只发送“在家”或“外出”状态，绝不发送你的位置。',
    motion: 'Tepore 的定位组件能够读取运动数据，但 Tepore 不会请求或存储这些数据。',
  },
  ar: {
    camera: 'يستخدم Tepore الكاميرا لقراءة رمز الاقتران على ملصق منظم الحرارة.',
    locationWhenInUse: 'يستخدم Tepore موقعك لتحديد منزلك على الخريطة ومعرفة ما إذا كنت فيه.',
    locationAlways:
      'يخفض Tepore التدفئة عند خروج الجميع، حتى عندما يكون التطبيق مغلقًا. يرسل فقط «في المنزل» أو «خارج المنزل»، ولا يرسل موقعك أبدًا.',
    motion: 'يمكن لمكوّن الموقع في Tepore قراءة بيانات الحركة، لكن Tepore لا يطلبها ولا يخزنها.',
  },
  he: {
    camera: 'אפליקציית Tepore משתמשת במצלמה כדי לקרוא את קוד הצימוד שעל תווית התרמוסטט.',
    locationWhenInUse:
      'אפליקציית Tepore משתמשת במיקום שלך כדי לסמן את הבית במפה ולזהות נוכחות בבית.',
    locationAlways:
      'אפליקציית Tepore מנמיכה את החימום כשכולם בחוץ, גם כשהיא סגורה. נשלח רק המצב ״בבית״ או ״בחוץ״, ולעולם לא המיקום שלך.',
    motion: 'רכיב המיקום של Tepore יכול לקרוא נתוני תנועה. האפליקציה לא מבקשת ולא שומרת אותם.',
  },
};
