groups:
  - id: remeasure-4-listening-1
    title: On board the island ferry
    time_limit_seconds: 220
    introduction: You will hear an announcement for passengers on a ferry.
    script:
      part: 2
      speakers: {Officer: awb}
      lines:
        - speaker: Officer
          text: Good afternoon, everyone, and welcome on board. Our journey to the island today will take 95 minutes.
          spoken: Good afternoon, everyone, and welcome on board. Our journey to the island today will take ninety five minutes.
        - speaker: Officer
          text: I'm pleased to say that there's almost no wind, and the sea is very flat. You won't see much sun, but we don't expect any rain.
        - speaker: Officer
          text: If this is your first trip with us, please look at the plan of the passenger deck. The front of the ship is at the top, and the stairs you came up are at the bottom.
        - speaker: Officer
          text: The shop is very easy to find. From the stairs, it's the first room on your right.
        - speaker: Officer
          text: If you'd like to rest, try the quiet lounge. Walk from the stairs towards the front, and go past the restaurant. The lounge is the next room on the same side as the restaurant.
        - speaker: Officer
          text: The restaurant is open now. Today's soup is tomato. I'm sorry, I've just been told that it's changed. Today's soup is carrot.
        - speaker: Officer
          text: If you're travelling with a dog, it used to have to stay in your car. That's no longer allowed, and we can't have animals in the lounges either, so please take it to the outside deck.
        - speaker: Officer
          text: When we arrive, drivers should stay in their seats until they're called. Those of you without a vehicle will be getting off before everybody else, so please have your bags ready. There's no need to show your ticket again.
        - speaker: Officer
          text: Finally, if you're going on to the north of the island, you'll need the bus to Ardwey. That's A-R-D-W-E-Y. It leaves from just outside the harbour. We hope you enjoy the crossing.
          spoken: Finally, if you're going on to the north of the island, you'll need the bus to Ardwey. That's ay, ar, dee, double you, ee, why. It leaves from just outside the harbour. We hope you enjoy the crossing.
    figure:
      kind: drawing
      title: Passenger deck
      description: The stairs are at the bottom and the front of the ship is at the top. A corridor runs from the stairs to room B at the front. From the stairs, the rooms on the left are D, the restaurant and F. The rooms on the right are C, E and A.
      shapes:
        - {kind: line, points: [[10, 98], [10, 20], [30, 5], [50, 1], [70, 5], [90, 20], [90, 98], [10, 98]]}
        - {kind: path, points: [[50, 86], [50, 25]]}
        - {kind: rectangle, x: 32, y: 10, width: 36, height: 14}
        - {kind: rectangle, x: 14, y: 28, width: 30, height: 17}
        - {kind: rectangle, x: 14, y: 48, width: 30, height: 17, label: Restaurant}
        - {kind: rectangle, x: 14, y: 68, width: 30, height: 16}
        - {kind: rectangle, x: 56, y: 28, width: 30, height: 17}
        - {kind: rectangle, x: 56, y: 48, width: 30, height: 17}
        - {kind: rectangle, x: 56, y: 68, width: 30, height: 16}
        - {kind: rectangle, x: 39, y: 87, width: 22, height: 9, label: Stairs, fill: none}
        - {kind: marker, x: 71, y: 36.5, label: A}
        - {kind: marker, x: 50, y: 17, label: B}
        - {kind: marker, x: 71, y: 76, label: C}
        - {kind: marker, x: 29, y: 76, label: D}
        - {kind: marker, x: 71, y: 56.5, label: E}
        - {kind: marker, x: 29, y: 36.5, label: F}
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
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 4
        prompt: The journey will take ___ minutes.
        accepted_answers: [95, ninety-five, ninety five, 95 minutes]
        max_word_count: 1
        allows_number: true
        error_type: number_or_date
        evidence: will take 95 minutes
        explanation: He says “ninety-five”. Listen to the whole number, or you may write only 90.
      - id: q2
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 4
        prompt: What is the weather like today?
        options:
          - Calm
          - Sunny
          - Wet
        answer: A
        error_type: missed_paraphrase
        evidence: there's almost no wind, and the sea is very flat
        explanation: No wind and a flat sea mean calm weather. He says there will be little sun and no rain.
      - id: q3
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 4
        prompt: Shop
        option_list: positions
        answer: C
        error_type: direction_or_position
        evidence: From the stairs, it's the first room on your right.
        explanation: The stairs are at the bottom, so the shop is the lowest room on the right. The room opposite is on your left.
      - id: q4
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 5.5
        prompt: Quiet lounge
        option_list: positions
        answer: F
        error_type: direction_or_position
        evidence: The lounge is the next room on the same side as the restaurant.
        explanation: The lounge comes after the restaurant, on the left. The other room beside the restaurant comes before it.
      - id: q5
        question_type: sentence_completion
        criterion: listening_distractors
        difficulty_band: 4
        prompt: The restaurant is serving ___ soup today.
        accepted_answers: [carrot]
        max_word_count: 1
        error_type: missed_correction
        evidence: Today's soup is carrot.
        explanation: He says tomato first, then says sorry and changes it to carrot.
      - id: q6
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 5.5
        prompt: Where must dogs be during the journey?
        options:
          - In their owners’ cars
          - In one of the lounges
          - On the open deck
        answer: C
        error_type: keyword_match
        evidence: please take it to the outside deck
        explanation: Dogs go on the outside deck. They used to stay in cars, but that is no longer allowed.
      - id: q7
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 5.5
        prompt: What does the officer say about foot passengers?
        options:
          - They will leave the ship first.
          - They must show a ticket.
          - They get help with luggage.
        answer: A
        error_type: missed_paraphrase
        evidence: Those of you without a vehicle will be getting off before everybody else
        explanation: People “without a vehicle” are foot passengers, and “before everybody else” means first. Bags are mentioned, but no help is offered.
      - id: q8
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 5.5
        prompt: For the north of the island, take the bus to ___.
        accepted_answers: [Ardwey]
        max_word_count: 1
        error_type: spelling
        evidence: A-R-D-W-E-Y
        explanation: He spells it A-R-D-W-E-Y. It ends in “-ey”, not “-ay”.
  - id: remeasure-4-listening-2
    title: Designing a chair for older people
    time_limit_seconds: 240
    introduction: You will hear two design students, Rosa and Daniel, reviewing a chair that they have built.
    script:
      part: 3
      speakers: {Rosa: slt, Daniel: rms}
      lines:
        - speaker: Rosa
          text: Daniel, I've been through the comments from the care home. I was sure the residents would find our chair too hard.
        - speaker: Daniel
          text: So was I, or else too low. But only one person mentioned either. What came up again and again was that they couldn't shift it closer to the table, because it weighs so much.
        - speaker: Rosa
          text: They did like the long arms, though. Several said that standing up put less strain on their shoulders.
        - speaker: Daniel
          text: And I'd assumed it was the knees that would benefit. What did you make of the woman who wouldn't even try it?
        - speaker: Rosa
          text: She said that having it in her room would be like hanging a sign on the door. I think she's put her finger on something. However well a thing works, people won't have it if it announces that they can't manage.
        - speaker: Daniel
          text: Then we need to rethink the look. For the frame, we could go from steel to aluminium, or to bamboo. Or there's ash, which the technician recommended.
        - speaker: Rosa
          text: Aluminium's the lightest, but it still says hospital. I'd go for bamboo.
        - speaker: Daniel
          text: So would I, if the workshop could bend it. They haven't got the equipment.
        - speaker: Rosa
          text: Then I suppose we take his advice, though it won't be cheap.
        - speaker: Daniel
          text: We can save on the cover. I know the staff asked for leather, but any fabric will do, so long as spills can't soak through it.
        - speaker: Rosa
          text: Right. So shall I start the new drawings tomorrow? Then we could make a small model.
        - speaker: Daniel
          text: The drawings depend on the sizes, and we can't settle those without going back to measure the residents. Mind you, the manager won't let us in again until the tutor has renewed our approval form.
        - speaker: Rosa
          text: So that's where we begin. And for the report, there are three sections left, on testing, materials and costs. I've nearly finished the first two.
        - speaker: Daniel
          text: Then I'll take the other one. And we mustn't forget to attach a blank copy of the questionnaire. We lost marks for that last time.
    items:
      - id: q1
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 6.5
        prompt: What was the residents’ main complaint about the chair?
        options:
          - The hardness of its seat
          - Its weight
          - Its height
        answer: B
        error_type: keyword_match
        evidence: they couldn't shift it closer to the table, because it weighs so much
        explanation: The weight came up “again and again”. The students expected complaints that it was hard or low, but only one person said so.
      - id: q2
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 6.5
        prompt: Residents said that the chair’s arms reduced pressure on their ___.
        accepted_answers: [shoulders]
        max_word_count: 1
        error_type: singular_plural
        evidence: standing up put less strain on their shoulders
        explanation: “Less strain” means reduced pressure, and “shoulders” is plural. Knees were only Daniel’s guess.
      - id: q3
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 8
        prompt: What does Rosa conclude from one woman’s reaction?
        options:
          - Some users need clearer instructions.
          - Older people distrust unfamiliar designs.
          - Users reject aids that carry a stigma.
        answer: C
        error_type: missed_paraphrase
        evidence: people won't have it if it announces that they can't manage
        explanation: A product that “announces that they can’t manage” makes people feel ashamed, which is a stigma. The problem is not that the design is new.
      - id: q4
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 8
        prompt: What will the new frame be made of?
        options:
          - Ash
          - Bamboo
          - Aluminium
        answer: A
        error_type: speaker_confusion
        evidence: Then I suppose we take his advice
        explanation: “His advice” is the technician’s, and he recommended ash. Both prefer bamboo, but the workshop cannot bend it.
      - id: q5
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 6.5
        prompt: Daniel says that the cover must be
        options:
          - easy to remove.
          - waterproof.
          - made of natural material.
        answer: B
        error_type: missed_paraphrase
        evidence: any fabric will do, so long as spills can't soak through it
        explanation: If spills cannot soak through, the cover is waterproof. Leather was the staff’s request, not his.
      - id: q6
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 8
        prompt: What will the students do first?
        options:
          - Take the residents’ measurements
          - Produce new drawings
          - Get permission updated
        answer: C
        error_type: missed_signpost
        evidence: the manager won't let us in again until the tutor has renewed our approval form
        explanation: The steps are given backwards. Drawings need measurements, and measuring needs the approval form to be renewed.
      - id: q7
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 6.5
        prompt: Daniel will write the section of the report on ___.
        accepted_answers: [costs]
        max_word_count: 1
        error_type: missed_signpost
        evidence: there are three sections left, on testing, materials and costs. I've nearly finished the first two.
        explanation: Rosa has “the first two”, testing and materials. “The other one” is costs.
      - id: q8
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 8
        prompt: The students must include the ___ with their report.
        accepted_answers: [(blank) questionnaire, the questionnaire, questionnaire copy]
        max_word_count: 2
        error_type: spelling
        evidence: attach a blank copy of the questionnaire
        explanation: “Attach” matches “include”. “Questionnaire” has a double N and ends in “-aire”.
