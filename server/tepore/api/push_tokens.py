from tepore.api.blueprint import ApiBlueprint

blueprint = ApiBlueprint("push_tokens", __name__)
