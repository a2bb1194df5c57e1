from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("mentees", __name__)
