from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("geolocation", __name__)
