from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("invites", __name__)
