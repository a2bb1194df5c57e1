id: reading-birdsong-in-the-city
title: Birdsong in the city
criterion: reading_locating_information
band: 7
minutes: 13
summary: Track who said what when names appear more than once.
introduction: Match the findings to the researchers, then answer the other questions. You may use a name more than once.
  The people and places named in this passage are invented.
passage:
  - Traffic produces a continuous low rumble, and for an animal that depends on being heard, this is a serious matter. It
    has been known for some time that several species of songbird sing at a higher pitch in cities than in the countryside.
    What remains in dispute is how the difference arises and whether it does the birds any good. Four researchers studying
    the wrens of the port of Ansley have arrived at rather different answers.
  - 'Miriam Adeyemi began with the simplest possibility: that each bird adjusts as it goes. She carried loudspeakers into
    remote woodland and played recordings of a motorway to wrens that could never have encountered one. Within minutes they
    had shifted their lowest notes upwards, and they reverted just as promptly when the equipment was switched off. There
    was no need, she concluded, to suppose that city birds had evolved into anything new.'
  - Lars Brekke does not question her results, but doubts that they are the whole story. He took eggs from urban and rural
    nests and reared the chicks in identical quiet rooms. The city birds still sang slightly higher as adults. Brekke is
    also sceptical of the assumption that pitch is what the birds are trying to alter. Like people at a noisy party, he
    suggests, they are simply raising their voices, and the change in pitch follows as an unintended consequence of the
    extra effort.
  - For Chen Yulan, the preoccupation with noise has obscured another feature of cities, namely that they are made of hard,
    flat surfaces. Echoes from these blur any rapid sequence of notes. She found that wrens living among tall buildings
    left longer gaps between phrases than those in open parks, even where the two sites were equally loud. Her recordings
    were made with the help of postal workers, who carried small microphones on their early rounds, covering more streets
    in a month than she could have managed in a decade.
  - 'Whether any of this improves a bird''s prospects is the concern of Paulo Duarte. Females, he has shown, prefer low-pitched
    songs, which are probably a sign of a large, healthy singer. An urban male must therefore choose between being attractive
    and being audible. Nor are adults the only ones affected: in nest boxes beside main roads, Duarte observed that parents
    often failed to respond to the begging of their chicks, which left the nest at a lower weight than usual, though in
    similar numbers.'
  - An unplanned test came when Ansley's ring road was shut for eight months for reconstruction. Brekke had predicted that
    the neighbourhood's wrens would go on singing high, and to a small extent they did. But the most striking observation
    was Adeyemi's. Birds that had been starting to sing well before dawn, apparently to avoid the rush hour, began to do
    so almost an hour later. The city council has since offered to put up noise barriers. Chen has urged it to plant hedges
    instead, pointing out that a concrete wall would relieve one of the birds' problems by adding to the other.
option_lists:
  features:
    title: Researchers
    options:
      - Miriam Adeyemi
      - Lars Brekke
      - Chen Yulan
      - Paulo Duarte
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
    question_type: matching_features
    difficulty_band: 7
    prompt: The physical surroundings affect the timing of a song, regardless of noise.
    option_list: features
    answer: C
    error_type: missed_paraphrase
    evidence: wrens living among tall buildings left longer gaps between phrases than those in open parks, even where the
      two sites were equally loud
    explanation: Chen found longer gaps near buildings at equally loud sites. Adeyemi also studied timing, but she linked
      it to traffic.
  - id: q2
    question_type: matching_features
    difficulty_band: 7.5
    prompt: Higher notes may be merely a side effect of greater volume.
    option_list: features
    answer: B
    error_type: missed_paraphrase
    evidence: they are simply raising their voices, and the change in pitch follows as an unintended consequence
    explanation: “Raising their voices” is greater volume, and an “unintended consequence” is a side effect. Adeyemi recorded
      higher notes but did not explain them this way.
  - id: q3
    question_type: matching_features
    difficulty_band: 7
    prompt: Birds changed their daily schedule when conditions became quieter.
    option_list: features
    answer: A
    error_type: wrong_location
    evidence: But the most striking observation was Adeyemi's. Birds that had been starting to sing well before dawn
    explanation: Adeyemi saw birds start later when the road closed. Brekke is named just before, but his prediction was
      about pitch.
  - id: q4
    question_type: matching_features
    difficulty_band: 6.5
    prompt: Some of the difference in song remains when birds grow up in the same conditions.
    option_list: features
    answer: B
    error_type: missed_paraphrase
    evidence: reared the chicks in identical quiet rooms. The city birds still sang slightly higher as adults.
    explanation: Brekke raised both groups in identical rooms and still found a difference. Duarte also studied chicks,
      but not their later songs.
  - id: q5
    question_type: matching_information
    difficulty_band: 6.5
    prompt: Which paragraph contains a reference to non-scientists gathering data?
    option_list: paragraphs
    answer: D
    error_type: wrong_location
    evidence: Her recordings were made with the help of postal workers
    explanation: Postal workers carried the microphones. The council appears later, but it collects no data.
  - id: q6
    question_type: matching_information
    difficulty_band: 7.5
    prompt: Which paragraph contains a description of two aims that cannot both be fully achieved by a bird?
    option_list: paragraphs
    answer: E
    error_type: missed_paraphrase
    evidence: An urban male must therefore choose between being attractive and being audible.
    explanation: A male can sing low to attract or high to be heard. The wall in the last paragraph also involves two problems,
      but that choice is the council's.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 7
    prompt: Young birds raised near heavy traffic had a reduced ___.
    accepted_answers:
      - weight
    max_word_count: 1
    error_type: keyword_match
    evidence: which left the nest at a lower weight than usual, though in similar numbers
    explanation: The chicks were lighter than usual. Their numbers were similar, so those were not reduced.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 7.5
    prompt: Chen opposes a solid barrier because it would create more ___.
    accepted_answers:
      - echoes
      - echo
    max_word_count: 1
    error_type: missed_paraphrase
    evidence: Echoes from these blur any rapid sequence of notes.
    explanation: The last paragraph says a wall would add to “the other” problem, and Chen's earlier work shows that this
      is echoes. A wall would reduce noise, not create it.
