from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("auth", __name__)
