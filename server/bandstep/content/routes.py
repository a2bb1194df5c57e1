from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("content", __name__)
