from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("thermostats", __name__)
