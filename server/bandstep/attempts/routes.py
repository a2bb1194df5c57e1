from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("attempts", __name__)
