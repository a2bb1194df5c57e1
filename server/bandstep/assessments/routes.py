from bandstep.api import ApiBlueprint

blueprint = ApiBlueprint("assessments", __name__)
