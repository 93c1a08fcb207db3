import type { Catalog } from '../types';

export const server: Catalog<'de'>['server'] = {
  title: 'Server',
  useAnother: 'Anderen Server verwenden',
  current: 'Server: {{server}}',
  explanation:
    'Wenn dein Haushalt einen eigenen Tepore-Server hat, gib seine Adresse ein. Sie steht in deiner Einladungs-E-Mail.',
  inUse: 'Aktuell verwendet',
  addressLabel: 'Serveradresse',
  submit: 'Diesen Server verwenden',
  useDefault: 'Zurück zum Standardserver',
  errors: {
    invalid: 'Gib eine Adresse wie heat.example.com ein.',
    notHttps: 'Tepore nutzt nur sichere Verbindungen. Die Adresse muss mit https:// beginnen.',
    unreachable:
      'Keine Antwort von {{server}}. Prüfe die Adresse und deine Verbindung. Der Server braucht auch ein gültiges HTTPS-Zertifikat.',
    notTepore: '{{server}} antwortet, ist aber kein Tepore-Server.',
    wrongPath:
      'Unter {{server}} ist Tepore nicht zu finden. Versuche die Adresse ohne ihren letzten Teil.',
    failing: '{{server}} hat gerade ein Problem. Versuche es später noch einmal.',
  },
  switch: {
    title: 'Server wechseln?',
    target: 'Neuer Server',
    message:
      'Wechsle nur, wenn du dem Betreiber vertraust. Deine E-Mail-Adresse und die Daten deines Zuhauses werden dort gespeichert.',
    signOutEffect: 'Dieses Handy wird hier abgemeldet. Deine Heizung läuft weiter.',
    confirm: 'Wechseln',
    signOutFailed:
      '{{server}} konnte dieses Handy nicht abmelden. Wenn du trotzdem wechselst, kann er weiter Mitteilungen senden und es als zu Hause oder abwesend zählen.',
    confirmAnyway: 'Trotzdem wechseln',
    invalidLinkTitle: 'Dieser Link funktioniert nicht',
    invalidLinkMessage: 'Er nennt keinen sicheren Server (https). Bitte um eine neue Einladung.',
  },
  noPush: {
    title: 'Warnungen kommen per E-Mail',
    detail: 'Dieser Server kann keine Mitteilungen an diese App senden.',
  },
};
