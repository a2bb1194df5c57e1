from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("feedback", __name__)
