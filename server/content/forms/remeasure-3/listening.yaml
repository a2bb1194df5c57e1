groups:
  - id: remeasure-3-listening-1
    title: A summer job on a fruit farm
    time_limit_seconds: 230
    introduction: You will hear a student phoning a farm about summer work.
    script:
      part: 1
      speakers: {Farmer: slt, Student: awb}
      lines:
        - speaker: Farmer
          text: Hello, Hilltop Fruit Farm.
        - speaker: Student
          text: Hello. I saw your advertisement for summer workers. Are you still looking for people?
        - speaker: Farmer
          text: Yes, we are. Can I have your name?
        - speaker: Student
          text: It's Robert Tasko. That's T-A-S-K-O.
          spoken: It's Robert Tasko. That's tee, ay, ess, kay, oh.
        - speaker: Farmer
          text: And when could you start, Robert?
        - speaker: Student
          text: At the beginning of June. Oh, no, sorry, I've still got exams then. I meant July.
        - speaker: Farmer
          text: That's fine. Most students expect to be picking fruit, but we've got enough people for that. I did need someone in the shop, until my niece offered to do it. So you'd be packing the boxes.
        - speaker: Student
          text: That's all right. What are the hours like?
        - speaker: Farmer
          text: We begin at five, when the sun is coming up and most people are still in bed. But you finish by lunchtime, and you never work at weekends.
        - speaker: Student
          text: And could I ask about the pay?
        - speaker: Farmer
          text: It's £13.60 an hour, and we pay you every week.
          spoken: It's thirteen pounds sixty an hour, and we pay you every week.
        - speaker: Student
          text: Good. Is there anywhere to stay on the farm?
        - speaker: Farmer
          text: We have some caravans, just behind the main house. They're rather old, and there's a small charge. You wouldn't have one to yourself, as we put three people in each.
        - speaker: Student
          text: That's no problem. What happens on the first day?
        - speaker: Farmer
          text: There are three things to do. First, go to the office, and show us your passport. Next, you'll be given your boots and gloves.
        - speaker: Student
          text: And then I start work?
        - speaker: Farmer
          text: Then there's the third thing, which is an hour of training. Oh, and in between getting your boots and the training, we all stop for breakfast. You'll meet the rest of the team then. We leave the tour of the farm until the second day.
    items:
      - id: q1
        question_type: form_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 4
        heading: Summer worker details
        prompt: 'Name: Robert ___'
        accepted_answers: [Tasko]
        max_word_count: 1
        error_type: spelling
        evidence: T-A-S-K-O
        explanation: He spells it T-A-S-K-O, with a K and not a C.
      - id: q2
        question_type: form_completion
        criterion: listening_distractors
        difficulty_band: 4
        prompt: 'Month he can start: ___'
        accepted_answers: [July]
        max_word_count: 1
        error_type: missed_correction
        evidence: I meant July.
        explanation: He says June, then remembers his exams and corrects it to July.
      - id: q3
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 5.5
        prompt: What work will Robert do?
        options:
          - Picking fruit
          - Packing boxes
          - Serving in the shop
        answer: B
        error_type: keyword_match
        evidence: So you'd be packing the boxes.
        explanation: He will pack boxes. The farm has enough pickers, and the farmer’s niece will work in the shop.
      - id: q4
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 4
        prompt: What does the farmer say about the working hours?
        options:
          - The afternoons are free.
          - They change every week.
          - Saturdays are included.
        answer: A
        error_type: missed_paraphrase
        evidence: But you finish by lunchtime, and you never work at weekends.
        explanation: Finishing “by lunchtime” means that there is no work in the afternoon. Nobody works at weekends.
      - id: q5
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 5.5
        prompt: The hourly pay is £___.
        accepted_answers: [13.60, £13.60, 13.6, £13.6, 13.60 pounds, thirteen (pounds) sixty]
        max_word_count: 1
        allows_number: true
        error_type: number_or_date
        evidence: It's £13.60 an hour
        explanation: “Thirteen pounds sixty” is 13.60. Do not confuse thirteen with thirty, or sixty with sixteen.
      - id: q6
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 5.5
        prompt: The accommodation on the farm is
        options:
          - free of charge.
          - modern.
          - shared.
        answer: C
        error_type: missed_paraphrase
        evidence: You wouldn't have one to yourself, as we put three people in each.
        explanation: Three people in each caravan means it is shared. The caravans are old, and there is a small charge.
      - id: q7
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 4
        prompt: When he arrives, Robert must first go to the ___.
        accepted_answers: [office]
        max_word_count: 1
        error_type: missed_signpost
        evidence: First, go to the office
        explanation: “First” introduces the office. The main house is mentioned only to say where the caravans are.
      - id: q8
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 5.5
        prompt: What happens straight after Robert gets his work clothes?
        options:
          - A training session
          - A meal
          - A farm tour
        answer: B
        error_type: missed_signpost
        evidence: in between getting your boots and the training, we all stop for breakfast
        explanation: Training is mentioned first, but “in between” puts breakfast before it. The tour is on the second day.
  - id: remeasure-3-listening-2
    title: The psychology of queuing
    time_limit_seconds: 240
    introduction: You will hear part of a management lecture about how customers experience waiting.
    script:
      part: 4
      speakers: {Lecturer: rms}
      lines:
        - speaker: Lecturer
          text: Managers tend to treat a queue as a problem of arithmetic. But how long people wait and how long they feel they've waited are only loosely connected, and it's the second that decides whether they come back.
        - speaker: Lecturer
          text: I'll look at three influences on that feeling, namely boredom, uncertainty and unfairness. The classic remedy for the first is to hang mirrors beside the lifts, though one hotel I studied did better still with puzzles.
        - speaker: Lecturer
          text: The second was studied at a clinic in the town of Harbury. Staff had tried offering free drinks, and then a television, with no effect on complaints. They had been about to hire another receptionist when a screen showing likely waiting times made that unnecessary.
        - speaker: Lecturer
          text: Incidentally, the figures on it were not quite honest. The clinic erred on the gloomy side, so that being called came, more often than not, as a pleasant surprise.
        - speaker: Lecturer
          text: That brings me to the last of the three. The others cause irritation or anxiety, but this one produces suspicion. The usual cure is a single line that feeds all the counters, so that nobody is overtaken.
        - speaker: Lecturer
          text: One chain of shops tried exactly that. Its directors feared that the sight of one long line would drive people away, while the staff predicted arguments. Neither happened. Nor, admittedly, did the rise in sales that consultants had promised. What nobody had foreseen was that cashiers, no longer having a line of their own, would ease off.
        - speaker: Lecturer
          text: The chain now offers a guarantee, under which anyone kept for over five minutes pays less.
        - speaker: Lecturer
          text: For your assignment, I'd like you to observe a real queue. It's tempting to focus on the influence I've just dealt with, as it's the most dramatic, and the one I began with is certainly the easiest to measure. But it's the remaining one that I want you to write about.
    items:
      - id: q1
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 6.5
        prompt: According to the lecturer, managers usually see a queue as
        options:
          - a sign of popularity.
          - a threat to customer loyalty.
          - a matter of numbers.
        answer: C
        error_type: missed_paraphrase
        evidence: Managers tend to treat a queue as a problem of arithmetic.
        explanation: “A problem of arithmetic” is a matter of numbers. Whether customers come back is the lecturer’s own concern.
      - id: q2
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 6.5
        prompt: One hotel found that ___ were the best way to occupy waiting guests.
        accepted_answers: [puzzles]
        max_word_count: 1
        error_type: singular_plural
        evidence: one hotel I studied did better still with puzzles
        explanation: “Puzzles” is plural and has a double Z. Mirrors are the usual remedy, but puzzles worked better.
      - id: q3
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 6.5
        prompt: Which measure did the clinic consider but never introduce?
        options:
          - An additional employee
          - Free refreshments
          - A television
        answer: A
        error_type: keyword_match
        evidence: They had been about to hire another receptionist when a screen showing likely waiting times made that unnecessary.
        explanation: “Had been about to hire” shows that the receptionist was never hired. Drinks and a television were both tried, although they had no effect.
      - id: q4
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 8
        prompt: What does the lecturer say about the clinic’s figures?
        options:
          - They made patients pessimistic.
          - They were deliberately exaggerated.
          - They contained careless errors.
        answer: B
        error_type: missed_paraphrase
        evidence: The clinic erred on the gloomy side, so that being called came, more often than not, as a pleasant surprise.
        explanation: To “err on the gloomy side” here is to show longer waits than expected. “Not quite honest” tells you it was on purpose, not careless.
      - id: q5
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 6.5
        prompt: Unfairness in a queue leads to a feeling of ___.
        accepted_answers: [suspicion]
        max_word_count: 1
        error_type: missed_signpost
        evidence: That brings me to the last of the three. The others cause irritation or anxiety, but this one produces suspicion.
        explanation: “The last of the three” is unfairness. Irritation and anxiety come from the other two influences.
      - id: q6
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 8
        prompt: What happened when the shops introduced a single line?
        options:
          - Some customers were put off.
          - The shops sold more.
          - Staff worked more slowly.
        answer: C
        error_type: keyword_match
        evidence: What nobody had foreseen was that cashiers, no longer having a line of their own, would ease off.
        explanation: To “ease off” is to work less hard. Losing customers was only feared, and higher sales were only promised.
      - id: q7
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 8
        prompt: The shops have since introduced a ___ that covers long waits.
        accepted_answers: [guarantee]
        max_word_count: 1
        error_type: spelling
        evidence: The chain now offers a guarantee
        explanation: “Now offers” matches “have since introduced”. “Guarantee” has a silent U after the G and ends in double E.
      - id: q8
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 8
        prompt: What should the students’ assignment focus on?
        options:
          - Boredom
          - Uncertainty
          - Unfair treatment
        answer: B
        error_type: missed_signpost
        evidence: But it's the remaining one that I want you to write about.
        explanation: He has just dealt with unfairness and he began with boredom, so “the remaining one” is uncertainty.
