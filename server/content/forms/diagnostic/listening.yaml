groups:
  - id: diagnostic-listening-1
    title: Hiring a village hall
    time_limit_seconds: 220
    introduction: You will hear a man phoning to book a room for a family party.
    script:
      part: 1
      speakers: {Manager: slt, Caller: awb}
      lines:
        - speaker: Manager
          text: Good morning, Oakley Village Hall. How can I help?
        - speaker: Caller
          text: Hello. I'd like to hire a room for my father's birthday party. There will be about forty of us.
        - speaker: Manager
          text: Certainly. Could I take your name first?
        - speaker: Caller
          text: It's Peter Norbel. I'll spell the surname for you. N-O-R-B-E-L.
          spoken: It's Peter Norbel. I'll spell the surname for you. en, oh, ar, bee, ee, el.
        - speaker: Manager
          text: Thank you. And which date did you have in mind?
        - speaker: Caller
          text: Well, his birthday is on 12 May, so we thought Saturday the 15th. No, sorry, my sister's away that weekend. It will have to be the 22nd.
          spoken: Well, his birthday is on the twelfth of May, so we thought Saturday the fifteenth. No, sorry, my sister's away that weekend. It will have to be the twenty second.
        - speaker: Manager
          text: That's free. For a group of your size, I'd suggest the Garden Room. It's £80 for the evening, or £65 for residents of the village.
          spoken: That's free. For a group of your size, I'd suggest the Garden Room. It's eighty pounds for the evening, or sixty five pounds for residents of the village.
        - speaker: Caller
          text: My father's a resident, but I moved to the city years ago.
        - speaker: Manager
          text: That's fine. As the party is for him, you can have the lower rate. There's also a deposit of £50, which we return afterwards.
          spoken: That's fine. As the party is for him, you can have the lower rate. There's also a deposit of fifty pounds, which we return afterwards.
        - speaker: Caller
          text: Lovely. Can we use the kitchen?
        - speaker: Manager
          text: You can, but the oven has been taken out, so you won't be able to heat anything up. Most people just bring salads and sandwiches. There are plenty of plates and glasses, and a large fridge.
        - speaker: Caller
          text: That's no problem. And what do we have to do at the end of the evening?
        - speaker: Manager
          text: There are three things. First, put the chairs back against the wall. Second, check the heating, because people often leave it on. And finally, lock the door and drop the key through the letter box.
        - speaker: Caller
          text: That all sounds easy enough. Thank you very much.
    items:
      - id: q1
        question_type: form_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 4
        heading: Hall booking form
        prompt: 'Name: Peter ___'
        accepted_answers: [Norbel]
        max_word_count: 1
        error_type: spelling
        evidence: N-O-R-B-E-L
        explanation: He spells the surname N-O-R-B-E-L. It sounds as if it could end in “-le” or “-ell”, so follow the letters.
      - id: q2
        question_type: form_completion
        criterion: listening_distractors
        difficulty_band: 5
        prompt: 'Date of party: ___ May'
        accepted_answers:
          - 22
          - (the) 22nd
          - twenty-second
          - twenty second
          - 22 May
          - 22nd May
          - May 22
          - May 22nd
          - Saturday 22
          - Saturday 22nd
        max_word_count: 1
        allows_number: true
        error_type: missed_correction
        evidence: No, sorry, my sister's away that weekend. It will have to be the 22nd.
        explanation: He suggests the 15th, then changes it to the 22nd. The 12th is the birthday, not the party.
      - id: q3
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 6
        prompt: How much will the room cost, not counting the deposit?
        options:
          - £50
          - £65
          - £80
        answer: B
        error_type: missed_qualifier
        evidence: As the party is for him, you can have the lower rate.
        explanation: The “lower rate” is the residents’ price of £65. £80 is tempting because the caller lives in the city, but the party is for a resident.
      - id: q4
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 4
        prompt: What does the manager say about the kitchen?
        options:
          - It has no fridge.
          - There are no plates.
          - Food cannot be cooked there.
        answer: C
        error_type: missed_paraphrase
        evidence: the oven has been taken out, so you won't be able to heat anything up
        explanation: “You won’t be able to heat anything up” means you cannot cook. The kitchen does have plates and a fridge.
      - id: q5
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 4
        prompt: After the party, the caller’s second job is to check the ___.
        accepted_answers: [heating]
        max_word_count: 1
        error_type: missed_signpost
        evidence: Second, check the heating
        explanation: “Second” introduces the heating. The chairs come first, and the door comes last, after “finally”.
  - id: diagnostic-listening-2
    title: A visit to Fernhill Farm
    time_limit_seconds: 220
    introduction: You will hear a guide welcoming visitors to a city farm.
    script:
      part: 2
      speakers: {Guide: rms}
      lines:
        - speaker: Guide
          text: Good morning, and welcome to Fernhill City Farm. People often assume that this land has always been farmed, or that it used to be part of the park next door.
        - speaker: Guide
          text: In fact, until thirty years ago, this was where the city's buses were brought to be mended. There was a plan to put up houses here, but local people had a better idea.
        - speaker: Guide
          text: Now, there's one change to today's programme. The sheep are usually fed at eleven, but the vet is with them until twelve, so today you can help to feed them at two.
        - speaker: Guide
          text: Let me show you around the map. We're standing at the entrance, at the bottom. The main path runs straight ahead of us, all the way up to the pond.
        - speaker: Guide
          text: Children usually want to see the rabbits first. Walk up the main path, and their house is the first building on your right, before you get to the place where the paths cross.
        - speaker: Guide
          text: For the pottery, go on to where the paths cross, and turn left. Follow that path as far as it goes. You'll find a building on either side of you, and the one you want is on your right.
        - speaker: Guide
          text: Finally, a word about helping us. Most visitors offer to work with the animals, but there's a waiting list for that. What we're really short of is people who can get behind the wheel and take our vegetable boxes out to customers.
        - speaker: Guide
          text: The café was struggling for staff, though some students have now filled that gap, and school tours are led by our own teachers. But if you have a head for figures, our treasurer would be very glad of a hand.
          spoken: The cafe was struggling for staff, though some students have now filled that gap, and school tours are led by our own teachers. But if you have a head for figures, our treasurer would be very glad of a hand.
    figure:
      kind: drawing
      title: Fernhill City Farm
      description: The entrance is at the bottom. A main path runs north to a pond, and a second path crosses it from west to east. Near the entrance, A is west of the main path and F is east of it. At the west end of the second path, D is on the north side and B on the south side. At its east end, E is on the north side and the café on the south side. C is west of the pond.
      shapes:
        - {kind: path, points: [[50, 91], [50, 22]]}
        - {kind: path, points: [[10, 47], [90, 47]]}
        - {kind: ellipse, x: 37, y: 4, width: 26, height: 17, label: Pond, fill: water}
        - {kind: rectangle, x: 28, y: 72, width: 17, height: 14}
        - {kind: rectangle, x: 55, y: 72, width: 17, height: 14}
        - {kind: rectangle, x: 5, y: 29, width: 19, height: 13}
        - {kind: rectangle, x: 5, y: 52, width: 19, height: 13}
        - {kind: rectangle, x: 76, y: 29, width: 19, height: 13}
        - {kind: rectangle, x: 76, y: 52, width: 19, height: 13, label: Café}
        - {kind: rectangle, x: 14, y: 6, width: 18, height: 13}
        - {kind: text, x: 50, y: 96, label: Entrance}
        - {kind: marker, x: 36.5, y: 79, label: A}
        - {kind: marker, x: 14.5, y: 58.5, label: B}
        - {kind: marker, x: 23, y: 12.5, label: C}
        - {kind: marker, x: 14.5, y: 35.5, label: D}
        - {kind: marker, x: 85.5, y: 35.5, label: E}
        - {kind: marker, x: 63.5, y: 79, label: F}
    option_lists:
      positions:
        title: Positions
        options:
          - Position A
          - Position B
          - Position C
          - Position D
          - Position E
          - Position F
    items:
      - id: q1
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 5
        prompt: What was the land used for before the farm opened?
        options:
          - Repairing vehicles
          - Housing local families
          - Sport and leisure
        answer: A
        error_type: missed_paraphrase
        evidence: this was where the city's buses were brought to be mended
        explanation: Buses are vehicles, and “mended” means repaired. Houses were planned but never built.
      - id: q2
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 4
        prompt: When can visitors feed the sheep today?
        options:
          - At 11.00
          - At 12.00
          - At 2.00
        answer: C
        error_type: missed_correction
        evidence: today you can help to feed them at two
        explanation: Today the time is two o’clock. Eleven is the usual time, and twelve is when the vet leaves.
      - id: q3
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 5
        prompt: Rabbit house
        option_list: positions
        answer: F
        error_type: direction_or_position
        evidence: their house is the first building on your right, before you get to the place where the paths cross
        explanation: You walk up the map from the entrance, so your right is the right of the map. The building opposite is on your left.
      - id: q4
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 6
        prompt: Pottery
        option_list: positions
        answer: D
        error_type: direction_or_position
        evidence: Follow that path as far as it goes. You'll find a building on either side of you, and the one you want is on your right.
        explanation: After you turn left, your right is the top of the map. The building below that path is on your left.
      - id: q5
        question_type: multiple_choice
        criterion: listening_paraphrase
        difficulty_band: 7
        prompt: Which TWO jobs does the farm need volunteers for?
        options:
          - Caring for the animals
          - Making deliveries
          - Serving in the café
          - Guiding school groups
          - Helping with accounts
        answers: [B, E]
        error_type: missed_paraphrase
        evidence: if you have a head for figures, our treasurer would be very glad of a hand
        explanation: Driving boxes to customers is making deliveries, and a treasurer looks after the accounts. The café needed staff before, but students now work there.
  - id: diagnostic-listening-3
    title: A project on background noise
    time_limit_seconds: 240
    introduction: You will hear two psychology students, Hannah and Callum, discussing an experiment that they have carried out.
    script:
      part: 3
      speakers: {Hannah: slt, Callum: awb}
      lines:
        - speaker: Hannah
          text: Callum, shall we go through our noise experiment before we write it up? How many people do we have results for?
        - speaker: Callum
          text: Well, sixty signed up, and fifty-four came along. They all finished both memory tests, so that's the number for the report.
        - speaker: Hannah
          text: Good. I'd expected traffic noise to be the most harmful, but it hardly made a difference.
        - speaker: Callum
          text: And music wasn't much worse. Scores only really fell when people could overhear someone chatting.
        - speaker: Hannah
          text: Right. Now, we have to identify the main weakness. I wondered about the fact that everyone was a student.
        - speaker: Callum
          text: That's true of nearly every study we've looked at. I'd have said the word lists were too short.
        - speaker: Hannah
          text: But nobody got full marks, so they were long enough. What about the order, though? Everyone did the silent test first, so they may simply have been tired by the second one.
        - speaker: Callum
          text: I hadn't thought of that. That matters far more than my point. Let's go with it.
        - speaker: Hannah
          text: Then there's the writing. Shall we begin with the introduction?
        - speaker: Callum
          text: Our tutor said to leave that until last. I was going to start on the method section tonight.
        - speaker: Hannah
          text: Fine, although before either of us writes a word, we ought to draw the graphs. And we can't do those until we've been through the scores again for typing errors.
        - speaker: Callum
          text: True. And for the presentation, I thought we'd play the recordings and test the class. That would be better than a handout.
        - speaker: Hannah
          text: It would, if we had twenty minutes, but we've only got eight. I'd rather show that short film we took of a session.
        - speaker: Callum
          text: We never asked permission to share it. So it looks as though we're back to the option I was trying to avoid.
        - speaker: Hannah
          text: I'm afraid so.
    items:
      - id: q1
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 5
        prompt: The students have results for ___ people.
        accepted_answers: [54, fifty-four, fifty four, 54 people]
        max_word_count: 1
        allows_number: true
        error_type: number_or_date
        evidence: fifty-four came along. They all finished both memory tests
        explanation: Fifty-four people came and finished the tests. Sixty is the number who signed up.
      - id: q2
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 6
        prompt: Which sound did Hannah think would disturb people most?
        options:
          - Passing vehicles
          - Music
          - Conversation
        answer: A
        error_type: missed_paraphrase
        evidence: I'd expected traffic noise to be the most harmful
        explanation: “Traffic” means vehicles, and “I’d expected” gives her prediction. Conversation really had the greatest effect, but she had not predicted that.
      - id: q3
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 7
        prompt: What do they agree is the main weakness of the experiment?
        options:
          - The type of people who took part
          - The sequence of the tests
          - The length of the word lists
        answer: B
        error_type: speaker_confusion
        evidence: What about the order, though? Everyone did the silent test first
        explanation: Hannah raises the order of the tests, and Callum says “Let’s go with it”. Each of the other ideas is suggested by one student and rejected by the other.
      - id: q4
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 7
        prompt: What will the students do first?
        options:
          - Write the method section
          - Produce the graphs
          - Check their data
        answer: C
        error_type: missed_signpost
        evidence: we can't do those until we've been through the scores again for typing errors
        explanation: The steps are mentioned in reverse order. Graphs come before writing, but checking the scores comes before the graphs.
      - id: q5
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 8
        prompt: What will they use in their presentation?
        options:
          - Printed material
          - A live demonstration
          - A video clip
        answer: A
        error_type: missed_correction
        evidence: we're back to the option I was trying to avoid
        explanation: The option Callum wanted to avoid was a handout. There is no time to test the class, and they have no permission to show the film.
  - id: diagnostic-listening-4
    title: The natural ice trade
    time_limit_seconds: 220
    introduction: You will hear part of a history lecture about the trade in natural ice.
    script:
      part: 4
      speakers: {Lecturer: rms}
      lines:
        - speaker: Lecturer
          text: Today we're looking at an industry that has completely disappeared. In the nineteenth century, ice was cut from frozen lakes in the north-eastern United States, and shipped as far away as India.
        - speaker: Lecturer
          text: At first, men did all the cutting by hand, but costs fell sharply with the arrival of a blade pulled by horses. The harvest gave farmers a winter income, and building the huge stores kept carpenters busy too.
        - speaker: Lecturer
          text: Packed in sawdust, the blocks could survive months at sea, provided that the hold had good drainage. The cold space around them was valuable as well. Ships that would come home loaded with cotton or spices went out with barrels of apples tucked in among the blocks.
        - speaker: Lecturer
          text: Persuading anyone to buy was another matter. It's tempting to suppose that people in hot countries were waiting eagerly for ice, but few had ever felt the lack of it. Traders had to give it away until a curiosity had hardened into a habit. The appetite, in other words, was as much their product as the ice was.
        - speaker: Lecturer
          text: So why did the trade collapse? The textbook answer is the household refrigerator, and I'll come back to that next week. Others point to a run of mild winters, and those certainly did some harm.
        - speaker: Lecturer
          text: But the industry had recovered from poor harvests before, and it was in retreat well before many families owned such a machine. Which brings me to what I regard as decisive. As towns spread along the shores, their waste ran into the water, and buyers turned to factory ice because they no longer trusted the natural kind.
    items:
      - id: q1
        question_type: note_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 6
        heading: The ice trade
        prompt: It created work for farmers and ___.
        accepted_answers: [carpenters]
        max_word_count: 1
        error_type: singular_plural
        evidence: building the huge stores kept carpenters busy too
        explanation: “Kept carpenters busy” means it gave them work, and the word is plural. Horses are mentioned for cutting costs, not for creating jobs.
      - id: q2
        question_type: note_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 8
        prompt: Long voyages required suitable packing and effective ___.
        accepted_answers: [drainage]
        max_word_count: 1
        error_type: spelling
        evidence: provided that the hold had good drainage
        explanation: “Provided that” introduces the second requirement, “drainage”, spelled “drain” plus “-age”. Sawdust is the packing.
      - id: q3
        question_type: note_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 7
        prompt: 'Goods exported together with the ice: ___'
        accepted_answers: [apples]
        max_word_count: 1
        error_type: singular_plural
        evidence: went out with barrels of apples tucked in among the blocks
        explanation: Apples, in the plural, “went out” with the ice. Cotton and spices were carried on the way home.
      - id: q4
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 8
        prompt: What point does the lecturer make about customers in hot countries?
        options:
          - Few of them could afford to buy ice regularly.
          - Their demand for ice had to be created.
          - They soon lost their curiosity about ice.
        answer: B
        error_type: missed_paraphrase
        evidence: The appetite, in other words, was as much their product as the ice was.
        explanation: “Appetite” means demand, and calling it the traders’ “product” means they created it. Ice was given away to build a habit; the lecturer does not say people were too poor.
      - id: q5
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 8
        prompt: In the lecturer’s view, what was the main cause of the trade’s decline?
        options:
          - Concern about pollution
          - Competition from home appliances
          - A warm period
        answer: A
        error_type: missed_signpost
        evidence: Which brings me to what I regard as decisive. As towns spread along the shores, their waste ran into the water
        explanation: '“What I regard as decisive” signals his own view: dirty water made buyers lose trust. Refrigerators and mild winters are other people’s explanations.'
