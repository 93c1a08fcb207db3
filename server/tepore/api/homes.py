from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("homes", __name__)
