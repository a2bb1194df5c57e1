from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("courses", __name__)
