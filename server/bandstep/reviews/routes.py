from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("reviews", __name__)
