from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("commands", __name__)
