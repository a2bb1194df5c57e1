from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("home", __name__)
