from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("readiness", __name__)
