from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("drills", __name__)
