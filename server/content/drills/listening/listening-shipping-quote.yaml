id: listening-shipping-quote
title: Shipping belongings abroad
criterion: listening_detail_and_spelling
band: 6.5
minutes: 7
summary: Take accurate notes when details come close together.
introduction: You will hear a woman asking a removal company about moving her belongings to New Zealand.
script:
  part: 1
  speakers: {Agent: awb, Customer: slt}
  lines:
    - speaker: Agent
      text: Good afternoon, Compass Removals.
    - speaker: Customer
      text: Hello. I'm moving to New Zealand, and I'd like some idea of what it would cost to send my things. It's the contents of a one-bedroom flat.
    - speaker: Agent
      text: Then you won't need a whole container. Our shared service would suit you. On the website, you'll find it under the name Sevaro. That's S-E-V-A-R-O.
      spoken: Then you won't need a whole container. Our shared service would suit you. On the website, you'll find it under the name Sevaro. That's ess, ee, vee, ay, ar, oh.
    - speaker: Customer
      text: And how much is that?
    - speaker: Agent
      text: To the port, it's £1,900. Most people want everything brought to their new front door, and that comes to £2,350.
      spoken: To the port, it's one thousand nine hundred pounds. Most people want everything brought to their new front door, and that comes to two thousand three hundred and fifty pounds.
    - speaker: Customer
      text: I'd want that too. If you collected in the middle of December, when would it all get there?
    - speaker: Agent
      text: The ship sails in early January, so you should have it by the end of February.
    - speaker: Customer
      text: Does the price cover everything?
    - speaker: Agent
      text: Packing and port charges are both included. The one thing you'd pay for separately is insurance, and I'd strongly advise taking it.
    - speaker: Customer
      text: Is there anything I can't send? I've got quite a lot of kitchen equipment, and some paintings.
    - speaker: Agent
      text: Those are fine. But we can't accept liquids of any kind, so use up your oil and your shampoo before you go.
    - speaker: Customer
      text: I've heard that the inspections are strict.
    - speaker: Agent
      text: They are. They're looking for soil and seeds. Everyone remembers to scrub their boots, but it's tents that catch people out, so wash those thoroughly if you have any.
    - speaker: Customer
      text: I will. What paperwork do you need from me?
    - speaker: Agent
      text: A copy of your passport and your visa. And for anything that's less than a year old, we need the receipts.
    - speaker: Customer
      text: I think I've kept most of them. So what happens now?
    - speaker: Agent
      text: Someone will visit to measure everything. Meanwhile, ask your council for a parking permit for the day of the move. They'll want to know the length of our vehicle, which is 10.5 metres. It's four metres high, if they ask that as well.
      spoken: Someone will visit to measure everything. Meanwhile, ask your council for a parking permit for the day of the move. They'll want to know the length of our vehicle, which is ten point five metres. It's four metres high, if they ask that as well.
items:
  - id: q1
    question_type: note_completion
    difficulty_band: 6
    heading: Compass Removals
    prompt: 'Name of shared service: ___'
    accepted_answers: [Sevaro]
    max_word_count: 1
    error_type: spelling
    evidence: S-E-V-A-R-O
    explanation: He spells S-E-V-A-R-O. Listen carefully to the difference between E, A and R.
  - id: q2
    question_type: note_completion
    difficulty_band: 6.5
    prompt: 'Price with home delivery: £___'
    accepted_answers: ['2,350', '£2,350', '2,350 pounds', '(£)2,350.00', two thousand three hundred (and) fifty]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: that comes to £2,350
    explanation: Delivery to the front door costs £2,350. £1,900 takes her things only as far as the port.
  - id: q3
    question_type: note_completion
    difficulty_band: 6.5
    prompt: 'Month of arrival: ___'
    accepted_answers: [February]
    max_word_count: 1
    error_type: spelling
    evidence: you should have it by the end of February
    explanation: Her things arrive in February, which has an R after the B. January is when the ship leaves.
  - id: q4
    question_type: note_completion
    difficulty_band: 6.5
    prompt: 'Not included in the price: ___'
    accepted_answers: [insurance]
    max_word_count: 1
    error_type: spelling
    evidence: The one thing you'd pay for separately is insurance
    explanation: She pays separately for insurance, which ends in “-ance”. Packing is included.
  - id: q5
    question_type: note_completion
    difficulty_band: 7
    prompt: The company will not carry ___.
    accepted_answers: [liquids]
    max_word_count: 1
    error_type: singular_plural
    evidence: we can't accept liquids of any kind
    explanation: He says “liquids”, in the plural. Oil and shampoo are only examples.
  - id: q6
    question_type: note_completion
    difficulty_band: 6.5
    prompt: People often forget to clean their ___.
    accepted_answers: [tents]
    max_word_count: 1
    error_type: singular_plural
    evidence: it's tents that catch people out
    explanation: Tents “catch people out”, so people forget them. Everyone remembers their boots.
  - id: q7
    question_type: note_completion
    difficulty_band: 7.5
    prompt: 'Documents needed: passport, visa and some ___'
    accepted_answers: [receipts]
    max_word_count: 1
    error_type: spelling
    evidence: for anything that's less than a year old, we need the receipts
    explanation: “Receipts” has “ei” after the C and a silent P. The passport and visa are needed in every case.
  - id: q8
    question_type: note_completion
    difficulty_band: 6
    prompt: The lorry is ___ metres long.
    accepted_answers: [10.5, 10.5 metres, 10.5 meters, 10.5 m, ten point five]
    max_word_count: 1
    allows_number: true
    error_type: number_or_date
    evidence: the length of our vehicle, which is 10.5 metres
    explanation: “Ten point five” is 10.5. Four metres is the height.
