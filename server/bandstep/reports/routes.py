from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("reports", __name__)
