from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("history", __name__)
