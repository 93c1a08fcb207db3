from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("members", __name__)
