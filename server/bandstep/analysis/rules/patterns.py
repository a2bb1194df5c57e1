"""Regular expression fragments that the rule tables share."""

WORD = "[a-z]+"
POSSESSIVE = "(?:my|your|his|her|our|their)"
MODAL = "(?:can|could|will|would|should|must|might|may|cannot|can't|won't|(?:c|w|sh)ouldn't)"
NEGATED_DO = "(?:do|does|did)(?:n't| not)"
PLURAL_PERSON = "(?:people|children|students|parents|teachers|men|women|kids|teenagers)"
SUBJECT_PRONOUN = "(?:i|you|he|she|it|we|they)"
OPTIONAL_ADVERB = "(?:(?:also|always|never|often|usually|sometimes|really|just|only|still) )?"

# The next word is a subject: not an object, half of "X and Y" or part of a question.
CLAUSE_START = (
    r"(?:^|[.!?;,]\s*"
    "|(?:because|but|if|when|so|although|though|unless|whereas|why"
    "|(?:think|believe|know|feel|means|shows) that) )"
)

# The previous word ends its noun phrase, so it does not modify another noun.
PHRASE_END = (
    r"(?: ?[.!?;](?!\w)|\s*$| (?:that|who|which|why|where|when|because|but|so|if|to|of|in|on|at|for"
    r"|with|about|from|than|is|are|was|were|have|has|do|don't|can|will|would|should|i|you|we|they)"
    r"(?![\w-]))"
)
