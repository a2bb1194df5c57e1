id: reading-an-island-without-rats
title: An island without rats
criterion: reading_evaluating_statements
band: 6.5
minutes: 12
summary: Notice the qualifying words that decide an answer.
introduction: Do the statements agree with the information in the passage? The people and places named in this passage are
  invented.
passage:
  - Rats probably reached Tern Rock in the 1820s, when seal hunters began to camp there, although a shipwreck some twenty
    years earlier cannot be ruled out as the source. The island's seabirds, which had evolved in the absence of land mammals
    and nested in burrows or on open ground, had no defence against them. Of the fourteen species described by early visitors,
    five had ceased to breed on the island by 1990, and most of the others were confined to a few cliff ledges.
  - 'Removing rats is an unusual kind of project, in that ninety-nine per cent success amounts to failure: a single pregnant
    female can repopulate an island within a few years. A first attempt in 1996, using traps, demonstrated exactly this.
    For the second, in 2012, the Tern Rock Trust hired two helicopters to scatter poisoned bait along routes guided by satellite.
    The operation was scheduled for midwinter, despite the difficult flying conditions, because the rats would be at their
    hungriest and the majority of the seabirds would be far out at sea.'
  - The plan had its opponents. Animal welfare groups accepted that the birds needed protection but objected to the particular
    poison, which acts slowly. There was also concern for the island's unique flightless duck, which was thought likely
    to eat the bait. Sixty ducks were therefore caught and kept in pens on the island until the danger had passed. Gulls,
    which could not be protected in this way, died in greater numbers than the Trust had forecast, though their population
    was back to its former level within four years.
  - The island was not declared free of rats until 2014, after trained dogs had searched it twice without result. Some changes
    were rapid. Seedlings, which the rats had eaten as eagerly as eggs, sprang up in their thousands, and a large beetle
    that had been presumed extinct was found in several places. The missing seabirds were slower to respond, since most
    return to breed where they themselves hatched. To attract them, staff installed solar-powered loudspeakers that broadcast
    the sounds of a busy colony. Two of the five lost species have so far resumed nesting.
  - Not every consequence has been welcome. An introduced weed, whose seeds the rats had evidently been keeping in check,
    has spread across the northern slopes and now has to be cleared by hand. And the work can never be regarded as finished.
    Tourists may still land, but only from licensed boats, and only after their bags have been inspected in a sealed room.
    The Trust's director, Ewan Sinclair, estimates that by 2035 it will have spent as much on keeping rats off the island
    as it did on removing them.
items:
  - id: q1
    question_type: true_false_not_given
    difficulty_band: 6
    prompt: By 1990, most of the seabird species seen by early visitors had stopped breeding on the island.
    answer: 'False'
    error_type: missed_qualifier
    evidence: Of the fourteen species described by early visitors, five had ceased to breed on the island by 1990
    explanation: Five out of fourteen is fewer than half. “Most” in the passage refers to the other species, which still
      bred on the cliffs.
  - id: q2
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: Traps were chosen in 1996 because they cost less than poison.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: A first attempt in 1996, using traps, demonstrated exactly this.
    explanation: Traps were used, but no reason is given. Helicopters sound expensive, but the passage does not compare
      the costs.
  - id: q3
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: The timing of the second attempt had a disadvantage for the pilots.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: The operation was scheduled for midwinter, despite the difficult flying conditions
    explanation: Midwinter meant difficult flying. Pilots are not named, but they are the people who had to fly.
  - id: q4
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: The captured ducks were held away from Tern Rock during the operation.
    answer: 'False'
    error_type: missed_qualifier
    evidence: Sixty ducks were therefore caught and kept in pens on the island until the danger had passed.
    explanation: The pens were “on the island”. The ducks were kept away from the bait, but not away from Tern Rock.
  - id: q5
    question_type: true_false_not_given
    difficulty_band: 7
    prompt: All the ducks that were kept in pens survived.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: Sixty ducks were therefore caught and kept in pens on the island until the danger had passed.
    explanation: The ducks were kept away from the poison, but we are not told whether every one lived. Deaths are reported
      only for gulls.
  - id: q6
    question_type: true_false_not_given
    difficulty_band: 6.5
    prompt: The Trust underestimated the short-term effect of the operation on gulls.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: died in greater numbers than the Trust had forecast
    explanation: More gulls died than the Trust predicted. Their later recovery does not change the short-term effect.
  - id: q7
    question_type: true_false_not_given
    difficulty_band: 7
    prompt: The rats appear to have limited the spread of an unwanted plant.
    answer: 'True'
    error_type: missed_paraphrase
    evidence: An introduced weed, whose seeds the rats had evidently been keeping in check
    explanation: To keep something “in check” is to limit it, and “evidently” matches “appear to”. Rats were harmful overall,
      but they had this useful effect.
  - id: q8
    question_type: true_false_not_given
    difficulty_band: 7
    prompt: Preventing the return of rats has already cost more than getting rid of them.
    answer: 'False'
    error_type: missed_qualifier
    evidence: by 2035 it will have spent as much on keeping rats off the island as it did on removing them
    explanation: The two costs are expected to become equal only in the future. So far, then, prevention has cost less.
