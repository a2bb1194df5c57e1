groups:
  - id: remeasure-2-listening-1
    title: Helping at a fun run
    time_limit_seconds: 220
    introduction: You will hear an organiser talking to volunteers before a race in a park.
    script:
      part: 2
      speakers: {Organiser: awb}
      lines:
        - speaker: Organiser
          text: Good morning, everyone, and thank you for helping with this year's fun run. It's our biggest so far, with 650 runners.
          spoken: Good morning, everyone, and thank you for helping with this year's fun run. It's our biggest so far, with six hundred and fifty runners.
        - speaker: Organiser
          text: Every year we collect money for a different cause. We've helped a school and an animal rescue centre in the past. This time, it will all go to the place where sick people in our town are treated.
        - speaker: Organiser
          text: The race starts at ten. Sorry, that was last year. It starts at eleven, so we have plenty of time to get ready.
        - speaker: Organiser
          text: Now, look at your map. We're at the gate, at the bottom. From here, a short path leads up to the track that goes all the way round the lake.
        - speaker: Organiser
          text: Runners will leave their things at the bag tent. That's very near us, on the left of this short path, before you reach the track.
        - speaker: Organiser
          text: To get to the first aid point, go up to the track and turn right. Follow it round the corner and up the side of the lake. Go past the tent halfway along, and you'll see first aid at the next corner.
        - speaker: Organiser
          text: The route is the same length as usual, and it's completely flat. But after last night's rain, it would be very easy to fall on the part near the trees, so please warn the runners.
        - speaker: Organiser
          text: At the finish, we'd planned to give everyone a shirt, but they haven't arrived. Medals are only for the first three. So please make sure that each runner gets a cap.
        - speaker: Organiser
          text: If you have any problems, speak to our safety officer, Karen Jeavey. That's J-E-A-V-E-Y. You'll find her number on the back of your badge.
          spoken: If you have any problems, speak to our safety officer, Karen Jeavey. That's jay, ee, ay, vee, ee, why. You'll find her number on the back of your badge.
    figure:
      kind: drawing
      title: The park
      description: The gate is at the bottom. A short path leads north to a rectangular track around a lake. B is west of the short path and E is east of it. Outside the track, A is halfway up the east side, D is at the north-east corner, F is at the north-west corner and C is halfway up the west side. Trees are north of the track.
      shapes:
        - {kind: path, points: [[50, 91], [50, 68]]}
        - {kind: path, points: [[50, 68], [80, 68], [80, 20], [20, 20], [20, 68], [50, 68]]}
        - {kind: ellipse, x: 29, y: 30, width: 42, height: 28, label: Lake, fill: water}
        - {kind: rectangle, x: 34, y: 3, width: 32, height: 12, label: Trees, fill: grass}
        - {kind: text, x: 50, y: 96, label: Gate}
        - {kind: marker, x: 89, y: 44, label: A}
        - {kind: marker, x: 40, y: 81, label: B}
        - {kind: marker, x: 11, y: 44, label: C}
        - {kind: marker, x: 88, y: 15, label: D}
        - {kind: marker, x: 60, y: 81, label: E}
        - {kind: marker, x: 12, y: 15, label: F}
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
        prompt: This year there are ___ runners.
        accepted_answers: [650, 650 runners, six hundred (and) fifty]
        max_word_count: 1
        allows_number: true
        error_type: number_or_date
        evidence: with 650 runners
        explanation: He says “six hundred and fifty”. Be careful not to write 615.
      - id: q2
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 4
        prompt: This year’s race will raise money for
        options:
          - a school.
          - the local hospital.
          - an animal centre.
        answer: B
        error_type: missed_paraphrase
        evidence: the place where sick people in our town are treated
        explanation: Sick people are treated in a hospital. The school and the animal centre were helped in the past.
      - id: q3
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 4
        prompt: What time does the race start?
        options:
          - '9.00'
          - '10.00'
          - '11.00'
        answer: C
        error_type: missed_correction
        evidence: Sorry, that was last year. It starts at eleven
        explanation: He says ten, then corrects himself. Ten was last year’s time.
      - id: q4
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 4
        prompt: Bag tent
        option_list: positions
        answer: B
        error_type: direction_or_position
        evidence: on the left of this short path, before you reach the track
        explanation: From the gate, the tent is on the left of the short path. The places beside the track are too far.
      - id: q5
        question_type: map_labelling
        criterion: listening_following_structure
        difficulty_band: 5.5
        prompt: First aid point
        option_list: positions
        answer: D
        error_type: direction_or_position
        evidence: Go past the tent halfway along, and you'll see first aid at the next corner.
        explanation: Turning right takes you up the right side of the lake to the top corner. You go past the place halfway along.
      - id: q6
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 5.5
        prompt: What should volunteers tell runners about the route?
        options:
          - One section is slippery.
          - There is a steep hill.
          - A tree has fallen across it.
        answer: A
        error_type: missed_paraphrase
        evidence: it would be very easy to fall on the part near the trees
        explanation: “Easy to fall” after rain means slippery. It is runners who might fall, not a tree.
      - id: q7
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 5.5
        prompt: What will every runner receive?
        options:
          - A shirt
          - A medal
          - A cap
        answer: C
        error_type: keyword_match
        evidence: please make sure that each runner gets a cap
        explanation: Everyone gets a cap. The shirts have not arrived, and only three runners get medals.
      - id: q8
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 5.5
        prompt: The safety officer is Karen ___.
        accepted_answers: [Jeavey]
        max_word_count: 1
        error_type: spelling
        evidence: J-E-A-V-E-Y
        explanation: He spells it J-E-A-V-E-Y. Take care with J and G, and with E and A.
  - id: remeasure-2-listening-2
    title: An oral history project
    time_limit_seconds: 250
    introduction: You will hear two history students, Leah and Sam, telling their tutor about interviews with former shoe factory workers.
    script:
      part: 3
      speakers: {Tutor: awb, Leah: slt, Sam: rms}
      lines:
        - speaker: Tutor
          text: So, how did you find your former factory workers?
        - speaker: Leah
          text: We put a notice in the local paper, which brought in nobody, and an online appeal produced just one. The rest came through a choir that several of them belong to.
        - speaker: Tutor
          text: And what did they talk about?
        - speaker: Sam
          text: We'd prepared questions on wages and accidents, and got very short replies. But once Leah brought out some old photographs, we could hardly stop them talking.
        - speaker: Tutor
          text: Did their accounts match the written records?
        - speaker: Leah
          text: Not always. Several put the strike after the change of ownership, when it was really two years before. At first I thought that made them useless as witnesses. Now I think the mistake is the interesting part. It tells you whom they hold responsible.
        - speaker: Tutor
          text: Good. And how was your interview technique, Sam?
        - speaker: Sam
          text: I'd been afraid of asking leading questions, but listening back, those were fine. It's just that whenever there was a silence, I jumped in, often when they were on the point of saying something.
        - speaker: Tutor
          text: That's common. I have three comments on your draft. The smallest concerns the references, and there's also the length, which you can fix later. But the one to deal with today is consent. You must have it in writing from everyone.
        - speaker: Leah
          text: We will. We were wondering how to arrange the report. I'd wanted one chapter for each person.
        - speaker: Sam
          text: And I'd argued for going decade by decade, until Leah suggested themes.
        - speaker: Leah
          text: Which I've since gone off, because it chops up their stories. But my first idea would be so repetitive that I think Sam was right all along.
        - speaker: Sam
          text: Well, I won't argue with that.
        - speaker: Tutor
          text: Fine. Now, that point I said could wait. Don't solve it by cutting the quotations. I'd take out most of the section on theory.
        - speaker: Leah
          text: All right. And what happens to the recordings afterwards?
        - speaker: Tutor
          text: The county archive will take them, provided that you supply a catalogue. They don't insist on full transcripts.
    items:
      - id: q1
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 6.5
        prompt: How did the students find most of their interviewees?
        options:
          - Through a singing group
          - Through a newspaper notice
          - Through the internet
        answer: A
        error_type: keyword_match
        evidence: The rest came through a choir that several of them belong to.
        explanation: A choir is a singing group. The newspaper found nobody and the online appeal found only one person.
      - id: q2
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 6.5
        prompt: The workers said little when asked about pay and ___.
        accepted_answers: [accidents]
        max_word_count: 1
        error_type: singular_plural
        evidence: We'd prepared questions on wages and accidents, and got very short replies.
        explanation: “Wages” are pay, so the other topic is “accidents”, which is plural and has a double C. The photographs made people talk more.
      - id: q3
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 8
        prompt: What does Leah now think about the errors in people’s memories?
        options:
          - They make the interviews unreliable.
          - They reveal where people place the blame.
          - They expose gaps in the records.
        answer: B
        error_type: missed_paraphrase
        evidence: Now I think the mistake is the interesting part. It tells you whom they hold responsible.
        explanation: To “hold someone responsible” is to blame them. She thought the witnesses were useless only at first.
      - id: q4
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 6.5
        prompt: What fault does Sam find in his interviewing?
        options:
          - He suggested answers to people.
          - He stayed silent for too much of the time.
          - He did not allow enough pauses.
        answer: C
        error_type: missed_paraphrase
        evidence: whenever there was a silence, I jumped in
        explanation: Jumping in at every silence means not allowing pauses. He had feared leading questions, but those were fine.
      - id: q5
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 6.5
        prompt: The tutor’s most urgent comment is about ___.
        accepted_answers: [consent]
        max_word_count: 1
        error_type: missed_signpost
        evidence: But the one to deal with today is consent.
        explanation: “The one to deal with today” signals the urgent point. References are the smallest point, and length can wait.
      - id: q6
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 8
        prompt: How will the report be organised?
        options:
          - By individual
          - By period
          - By theme
        answer: B
        error_type: speaker_confusion
        evidence: I think Sam was right all along
        explanation: Sam’s idea was “decade by decade”, and Leah finally accepts it. She gives up both of her own ideas, people and themes.
      - id: q7
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 8
        prompt: Why does the tutor advise removing material on theory?
        options:
          - To shorten the report
          - To make room for more quotations
          - To correct the references
        answer: A
        error_type: missed_signpost
        evidence: Now, that point I said could wait.
        explanation: “That point I said could wait” refers back to the length. He wants the quotations kept, but does not ask for more.
      - id: q8
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 8
        prompt: The archive requires a ___ with the recordings.
        accepted_answers: [catalogue, catalog]
        max_word_count: 1
        error_type: spelling
        evidence: provided that you supply a catalogue
        explanation: “Provided that” introduces the requirement, a catalogue. Transcripts are not required.
