from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("consents", __name__)
