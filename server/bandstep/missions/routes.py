from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("missions", __name__)
