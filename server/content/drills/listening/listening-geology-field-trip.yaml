id: listening-geology-field-trip
title: Preparing for a geology field trip
criterion: listening_detail_and_spelling
band: 7
minutes: 7
summary: Catch exact words, plurals and figures in a tutorial.
introduction: You will hear a tutor briefing two students, Megan and Tom, about a field trip.
script:
  part: 3
  speakers: {Tutor: awb, Megan: slt, Tom: rms}
  lines:
    - speaker: Tutor
      text: You both missed the briefing, so let me run through the essentials. We're no longer using the hostel in town. We'll be at a field centre called Kelvaig. That's K-E-L-V-A-I-G.
      spoken: You both missed the briefing, so let me run through the essentials. We're no longer using the hostel in town. We'll be at a field centre called Kelvaig. That's kay, ee, el, vee, ay, eye, gee.
    - speaker: Megan
      text: Has that changed the price? The handbook says £240.
      spoken: Has that changed the price? The handbook says two hundred and forty pounds.
    - speaker: Tutor
      text: The full cost has gone up to £290, but the department is contributing, so each of you will be asked for £175.
      spoken: The full cost has gone up to two hundred and ninety pounds, but the department is contributing, so each of you will be asked for one hundred and seventy five pounds.
    - speaker: Tom
      text: That's a relief. Are we mapping the whole bay?
    - speaker: Tutor
      text: No, each pair has a strip of coast. Beginners tend to spend hours describing individual rocks. What earns the marks is showing the boundaries, where one type gives way to another.
    - speaker: Megan
      text: And I suppose we should photograph everything.
    - speaker: Tutor
      text: By all means, but a camera doesn't make you think. It's your sketches that I'll be assessing, and every one must have a scale.
    - speaker: Tom
      text: Can we take samples? I've just bought a hammer.
    - speaker: Tutor
      text: Leave it at home, because the cliffs are protected. If you come across fossils lying loose on the beach, you may keep those, but nothing else, not even pebbles.
    - speaker: Megan
      text: What about safety equipment?
    - speaker: Tutor
      text: We supply helmets and bright jackets. Phones are useless under those cliffs, so please buy a whistle, in case you need to attract attention.
    - speaker: Tom
      text: And can we set off whenever we like in the morning?
    - speaker: Tutor
      text: Only after you've worked out the time of high tide and written it on your route plan. That plan isn't valid without a signature, either mine or the warden's.
    - speaker: Megan
      text: What do we hand in afterwards?
    - speaker: Tutor
      text: The map, and a report. Last year's limit was three thousand words, which encouraged padding, so we've brought it down to 1,800.
      spoken: The map, and a report. Last year's limit was three thousand words, which encouraged padding, so we've brought it down to one thousand eight hundred.
    - speaker: Tom
      text: That's tight. Does everything count towards it?
    - speaker: Tutor
      text: Captions do, and so does any appendix. I'd like a glossary of the technical terms, and you can leave that out of the total, but nothing else.
items:
  - id: q1
    question_type: note_completion
    difficulty_band: 6.5
    heading: Field trip notes
    prompt: 'Accommodation: ___ Field Centre'
    accepted_answers: [Kelvaig]
    max_word_count: 1
    error_type: spelling
    evidence: K-E-L-V-A-I-G
    explanation: The tutor spells K-E-L-V-A-I-G. The letters E, A and I are easy to confuse, and so are G and J.
  - id: q2
    question_type: note_completion
    difficulty_band: 6.5
    prompt: 'Each student pays: £___'
    accepted_answers: [175, £175, 175 pounds, (£)175.00, one hundred (and) seventy-five, one hundred (and) seventy five]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: each of you will be asked for £175
    explanation: Students pay £175. £290 is the full cost before the department helps, and £240 is the old price.
  - id: q3
    question_type: note_completion
    difficulty_band: 7.5
    prompt: To score well, the map must show the ___.
    accepted_answers: [boundaries]
    max_word_count: 1
    error_type: singular_plural
    evidence: What earns the marks is showing the boundaries, where one type gives way to another.
    explanation: Boundaries earn the marks, not descriptions of rocks. The word is plural, so the Y of “boundary” changes to “-ies”.
  - id: q4
    question_type: note_completion
    difficulty_band: 7
    prompt: The tutor will mark the students’ ___, which all need a scale.
    accepted_answers: [sketches]
    max_word_count: 1
    error_type: singular_plural
    evidence: It's your sketches that I'll be assessing
    explanation: “Assessing” means marking, and “sketches” is plural. Photographs are allowed but are not marked.
  - id: q5
    question_type: short_answer
    difficulty_band: 7
    prompt: What are students allowed to take away from the site?
    accepted_answers: [(loose) fossils, the fossils]
    max_word_count: 2
    error_type: singular_plural
    evidence: If you come across fossils lying loose on the beach, you may keep those
    explanation: They may keep fossils, spelled with a double S. Pebbles must stay on the beach.
  - id: q6
    question_type: short_answer
    difficulty_band: 7
    prompt: What safety item must students get for themselves?
    accepted_answers: [(a) whistle, whistles, the whistle]
    max_word_count: 2
    error_type: spelling
    evidence: please buy a whistle
    explanation: They must buy a whistle, which has a silent H and a silent T. Helmets and jackets are supplied.
  - id: q7
    question_type: sentence_completion
    difficulty_band: 6.5
    prompt: The report may be up to ___ words long.
    accepted_answers: ['1,800', '1,800 words', eighteen hundred, one thousand eight hundred]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: we've brought it down to 1,800
    explanation: The new limit is one thousand eight hundred. Three thousand was last year’s limit.
  - id: q8
    question_type: sentence_completion
    difficulty_band: 7.5
    prompt: The word limit does not apply to the report’s ___.
    accepted_answers: [glossary]
    max_word_count: 1
    error_type: spelling
    evidence: I'd like a glossary of the technical terms, and you can leave that out of the total
    explanation: Only the glossary, spelled with a double S and “-ary”, is left out of the total. An appendix does count.
