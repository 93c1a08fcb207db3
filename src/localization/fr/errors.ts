import type { Catalog } from '../types';

export const errors: Catalog<'fr'>['errors'] = {
  codes: {
    no_connection: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    session_ended: 'Votre session a été fermée.',
    unexpected_response: 'Un problème est survenu. Réessayez dans un instant.',
    bad_request: 'Tepore n’a pas pu lire cette demande. Mettez l’app à jour et réessayez.',
    unauthorized: 'Votre session a expiré. Reconnectez-vous.',
    owner_required: 'Seul le propriétaire de ce domicile peut le faire.',
    not_found: 'Cet élément n’est plus disponible. Il a peut-être été supprimé.',
    method_not_allowed: 'Cette version de l’app ne le permet pas. Mettez-la à jour et réessayez.',
    conflict: 'Quelqu’un a fait une modification en même temps. Vérifiez et réessayez.',
    payload_too_large: 'Ce texte est trop long. Raccourcissez-le et réessayez.',
    validation_failed: 'Une des valeurs n’est pas autorisée. Vérifiez-la et réessayez.',
    rate_limited: 'Trop de tentatives. Réessayez plus tard.',
    internal_error: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
    service_unavailable: 'Tepore est indisponible pour le moment. Réessayez dans un instant.',
    sign_in_code_invalid:
      'Ce code est incorrect. Consultez le dernier e-mail ou demandez un nouveau code.',
    sign_in_code_expired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
    mail_unavailable: 'Impossible d’envoyer l’e-mail. Réessayez dans un instant.',
    home_limit_reached:
      'Le compte a atteint sa limite de domiciles. Quittez-en ou supprimez-en un d’abord.',
    member_limit_reached: 'Ce domicile a atteint sa limite de membres.',
    invite_limit_reached: 'Ce domicile a trop d’invitations en attente. Révoquez-en une d’abord.',
    already_member: 'Cette personne est déjà membre du domicile.',
    invite_expired: 'Cette invitation a expiré. Demandez-en une nouvelle au propriétaire.',
    invite_revoked: 'Le propriétaire a révoqué cette invitation.',
    invite_already_answered: 'Cette invitation a déjà reçu une réponse.',
    owner_cannot_leave:
      'Avant de quitter ce domicile, transférez-le à un autre membre ou supprimez-le.',
    new_owner_not_member: 'Cette personne n’est plus membre de ce domicile.',
    owned_home_undecided: 'Choisissez ce que devient chaque domicile dont vous êtes propriétaire.',
    code_unknown: 'Aucun thermostat n’a ce code. Vérifiez l’étiquette et réessayez.',
    already_claimed:
      'Ce thermostat est déjà associé. S’il n’est dans aucun de vos domiciles, son propriétaire doit d’abord le dissocier.',
    device_offline:
      'Ce thermostat est hors ligne. Vérifiez son alimentation et le Wi-Fi, puis réessayez.',
    thermostat_offline: 'Thermostat hors ligne. Vérifiez son alimentation et sa connexion.',
    command_id_conflict: 'Cette modification n’a pas pu être envoyée. Refaites-la.',
    thermostat_limit_reached: 'Ce domicile a atteint sa limite de thermostats.',
    powered_off: 'Ce thermostat est éteint. Allumez-le d’abord.',
    holiday_active: 'Des vacances sont en cours. Annulez-les pour régler le chauffage.',
    extension_limit_exceeded: 'Une plage se prolonge de 3 heures au plus.',
    override_limit_reached: 'Cette pièce a déjà 8 changements prévus. Annulez-en un d’abord.',
    action_ended: 'C’est déjà terminé ou annulé.',
    device_update_required: 'Ce thermostat doit être mis à jour pour faire cela.',
    auto_mode_required: 'Une plage ne se prolonge qu’en Auto.',
    bridge_code_unknown: 'Ce code n’est pas valide. Demandez-en un nouveau.',
    bridge_code_used: 'Ce code a déjà été utilisé. Demandez-en un nouveau.',
    bridge_code_expired: 'Ce code a expiré. Demandez-en un nouveau.',
    bridge_offline:
      'Le pont Zigbee est hors ligne. Vérifiez que son ordinateur est allumé et connecté.',
    valve_in_use: 'Cette vanne appartient à une autre pièce.',

    not_participating: 'La géolocalisation n’est pas activée pour ce téléphone.',
    app_outdated: 'Mettez à jour Tepore. Cette version est trop ancienne.',
    deadline_exceeded: 'La modification est arrivée trop tard et n’a pas été appliquée. Réessayez.',
  },
  rateLimitedFor: 'Trop de tentatives. Réessayez dans {{duration}}.',
  input: {
    nameBlank: 'Saisissez un nom.',
    nameTooLong: 'Un nom compte 24 caractères au plus.',
    nameControlCharacter:
      'Un nom ne peut contenir ni tabulation, ni saut de ligne, ni autre caractère de contrôle.',
    emailInvalid: 'Saisissez une adresse e-mail comme nom@example.com.',
    signInCodeInvalid: 'Saisissez les 6 chiffres reçus par e-mail.',
    pairingCodeLength: 'Un code d’association compte 12 lettres et chiffres.',
    pairingCodeCharacters:
      'Un code d’association ne contient que des lettres et des chiffres, et jamais de U.',
  },
  connection: {
    noConnection: 'Pas de connexion',
    serverUnavailable: 'Tepore ne répond pas',
    lastUpdated:
      'Dernière mise à jour : {{time}}. Vos thermostats continuent de suivre leurs réglages.',
    loadFailed: 'Impossible de charger vos domiciles',
  },
};
