from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("account", __name__)
