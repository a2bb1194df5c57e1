id: reading-the-wreck-at-skarra-point
title: The wreck at Skarra Point
criterion: reading_locating_information
band: 8
minutes: 14
summary: Locate heavily paraphrased details in a dense text.
introduction: Find the information, complete the summary and answer the last question. You may use a paragraph more than
  once. The people and places named in this passage are invented.
passage:
  - The merchant vessel that lies in thirty metres of water off Skarra Point owes its discovery to a dispute about a cable.
    Two contractors, each blaming the other for a fault, commissioned separate surveys of the seabed, and the second of
    these registered a mound too regular to be geological. Trawlermen, it later emerged, had been steering round the spot
    for generations, and their name for it, the Kettles, might have alerted archaeologists long before, had any thought
    to ask what kept coming up in the nets.
  - 'The ship was initially assigned to the 1470s on the strength of a purse of coins found near the stern. Coins, however,
    establish only the date before which a vessel cannot have sunk, and the growth rings in the hull planking subsequently
    showed that the trees had still been standing in 1511. The purse is now thought to have been a keepsake, or else the
    property of someone who had been cheated with obsolete currency. The oak itself was Baltic, which says little, since
    Baltic oak was exported to every shipyard in the north. More telling was the material pressed between the planks to
    keep out water: not the moss favoured in the east, but cattle hair, twisted in a manner peculiar to the estuary of the
    Aune.'
  - What survives of the cargo is a poor guide to what was loaded. Some four hundred copper cauldrons dominate the site,
    and early reports accordingly described a ship engaged in the metal trade. Yet they would have occupied barely a tenth
    of the hold, and no owner would have sent the remainder to sea empty. The sediment in the apparently vacant space has
    since yielded scores of small lead seals, of the kind that inspectors clamped to bales of cloth. The bales themselves,
    probably worth twenty times as much as the copper, have vanished entirely; the cauldrons may have been taken on principally
    to steady the ship.
  - Storms are the customary explanation for wrecks, and have the advantage of being difficult to disprove. But both main
    anchors were still lashed in their places, which is scarcely how a crew being driven towards rocks would have left them,
    and there is no trace of scorching or of shot. Attention has turned instead to the pump, whose leather valve had been
    replaced with a piece cut from a boot, and to the dozens of patches nailed inside the hull. The excavation's director,
    Ingrid Sollis, believes that an elderly ship simply leaked faster than she could be emptied. The absence of the ship's
    boat, and of almost anything a sailor could have carried in his hands, suggests that the process was unhurried.
  - Sollis has resisted calls to raise the hull, to the frustration of a regional authority that had already commissioned
    drawings of a museum. Waterlogged timber must be treated for decades and housed in controlled conditions for ever after,
    and she has seen one such commitment consume the funds that might have supported fifty other excavations. Two thirds
    of the site has deliberately been left untouched. The seals, she points out, were recovered only because her team sieved
    mud that an earlier generation would have pumped away, and she assumes that she is being equally obtuse about something
    else.
  - Leaving a wreck where it lies is no longer a guarantee of its safety, however. Shipworm, a mollusc formerly excluded
    from these waters by the cold, has been recorded within forty kilometres. The site has therefore been covered with mats
    of plastic fronds, a device developed by the oil industry to protect pipelines, which slow the current and cause it
    to drop its sand. Blocks of fresh oak have been left nearby, and are lifted each summer for inspection. So far, they
    have come up intact.
option_lists:
  paragraphs:
    title: Paragraphs
    options:
      - Paragraph A
      - Paragraph B
      - Paragraph C
      - Paragraph D
      - Paragraph E
      - Paragraph F
items:
  - id: q1
    question_type: matching_information
    difficulty_band: 7.5
    prompt: Which paragraph contains a reference to a source of knowledge that specialists failed to consult?
    option_list: paragraphs
    answer: A
    error_type: missed_paraphrase
    evidence: might have alerted archaeologists long before, had any thought to ask what kept coming up in the nets
    explanation: Fishermen knew about the spot, but no archaeologist asked them. Mud that used to be pumped away was evidence,
      but this team did examine it.
  - id: q2
    question_type: matching_information
    difficulty_band: 8.5
    prompt: Which paragraph contains an individual's acknowledgement that current methods may be overlooking evidence?
    option_list: paragraphs
    answer: E
    error_type: missed_paraphrase
    evidence: she assumes that she is being equally obtuse about something else
    explanation: Sollis expects that she is missing something, just as earlier researchers did. Other paragraphs correct
      past errors, but nobody there admits to present ones.
  - id: q3
    question_type: matching_information
    difficulty_band: 8
    prompt: Which paragraph contains a conclusion about the pace of an event, drawn from what was not found?
    option_list: paragraphs
    answer: D
    error_type: missed_paraphrase
    evidence: The absence of the ship's boat, and of almost anything a sailor could have carried in his hands, suggests
      that the process was unhurried.
    explanation: Missing belongings show that the crew had time to leave. The missing cloth tells us about the cargo, not
      about speed.
  - id: q4
    question_type: matching_information
    difficulty_band: 7.5
    prompt: Which paragraph contains a description of a means of obtaining early warning of a threat?
    option_list: paragraphs
    answer: F
    error_type: wrong_location
    evidence: Blocks of fresh oak have been left nearby, and are lifted each summer for inspection.
    explanation: The blocks would show whether shipworm had arrived. The seabed surveys at the start were looking into a
      fault that had already happened.
  - id: q5
    question_type: summary_completion
    difficulty_band: 7.5
    heading: Identifying the ship and its trade
    prompt: The find that suggested too early a date may have been carried as a ___.
    accepted_answers:
      - keepsake
    max_word_count: 2
    error_type: keyword_match
    evidence: The purse is now thought to have been a keepsake
    explanation: The purse of coins gave the early date, and it may have been a “keepsake”, something kept for its
      memories. The growth rings corrected the date.
  - id: q6
    question_type: summary_completion
    difficulty_band: 8
    heading: Identifying the ship and its trade
    prompt: The best clue to where the ship was built was the use of ___.
    accepted_answers:
      - (cattle) hair
      - twisted hair
    max_word_count: 2
    error_type: keyword_match
    evidence: not the moss favoured in the east, but cattle hair, twisted in a manner peculiar to the estuary of the Aune
    explanation: The hair was twisted in a way found in only one place. Baltic oak “says little”, because every northern
      shipyard used it.
  - id: q7
    question_type: summary_completion
    difficulty_band: 8
    heading: Identifying the ship and its trade
    prompt: The nature of its most valuable goods was revealed by a number of ___.
    accepted_answers:
      - (lead) seals
      - small seals
    max_word_count: 2
    error_type: missed_paraphrase
    evidence: scores of small lead seals, of the kind that inspectors clamped to bales of cloth
    explanation: The seals show that the ship carried cloth. The bales were the valuable goods, but they have vanished and
      so revealed nothing.
  - id: q8
    question_type: multiple_choice
    difficulty_band: 8
    prompt: Which TWO finds support Sollis's explanation of the sinking?
    options:
      - An improvised repair to some equipment
      - Burn marks on the inside of the hull
      - A heavy load that had shifted to one side
      - Emergency gear that had not been used
      - Planks that had been eaten by shipworm
    answers:
      - A
      - D
    error_type: wrong_location
    evidence: both main anchors were still lashed in their places, which is scarcely how a crew being driven towards rocks
      would have left them, and there is no trace of scorching or of shot. Attention has turned instead to the pump, whose
      leather valve had been replaced with a piece cut from a boot
    explanation: The pump was mended with a boot, and the unused anchors count against a storm. Shipworm is a modern threat
      to the site, not a cause of the sinking.
