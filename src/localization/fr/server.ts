import type { Catalog } from '../types';

export const server: Catalog<'fr'>['server'] = {
  title: 'Serveur',
  useAnother: 'Utiliser un autre serveur',
  current: 'Serveur : {{server}}',
  explanation:
    'Si votre foyer a son propre serveur Tepore, saisissez son adresse. Elle figure dans l’e-mail d’invitation.',
  inUse: 'Utilisé actuellement',
  addressLabel: 'Adresse du serveur',
  submit: 'Utiliser ce serveur',
  useDefault: 'Revenir au serveur par défaut',
  errors: {
    invalid: 'Saisissez une adresse comme heat.example.com.',
    notHttps:
      'Tepore n’utilise que des connexions sécurisées. L’adresse doit commencer par https://.',
    unreachable:
      'Aucune réponse de {{server}}. Vérifiez l’adresse et votre connexion. Le serveur doit aussi avoir un certificat HTTPS valide.',
    notTepore: '{{server}} répond, mais ce n’est pas un serveur Tepore.',
    wrongPath: 'Tepore ne se trouve pas à {{server}}. Essayez l’adresse sans sa dernière partie.',
    failing: '{{server}} rencontre un problème. Réessayez plus tard.',
  },
  switch: {
    title: 'Changer de serveur ?',
    target: 'Nouveau serveur',
    message:
      'Ne changez que si vous faites confiance à son gestionnaire. Votre adresse e-mail et les données de votre domicile y seront stockées.',
    signOutEffect: 'Ce téléphone en sera déconnecté. Votre chauffage continue de fonctionner.',
    confirm: 'Changer',
    signOutFailed:
      '{{server}} n’a pas pu déconnecter ce téléphone. Si vous changez quand même, il pourra encore envoyer des notifications et le compter comme présent ou absent.',
    confirmAnyway: 'Changer quand même',
    invalidLinkTitle: 'Ce lien ne fonctionne pas',
    invalidLinkMessage:
      'Il n’indique pas de serveur sécurisé (https). Demandez une nouvelle invitation.',
  },
  noPush: {
    title: 'Les alertes arrivent par e-mail',
    detail: 'Ce serveur ne peut pas envoyer de notifications à cette app.',
  },
};
