from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("cycles", __name__)
