from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("chat", __name__)
