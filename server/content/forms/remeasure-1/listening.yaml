groups:
  - id: remeasure-1-listening-1
    title: Renting a vegetable plot
    time_limit_seconds: 230
    introduction: You will hear a man asking about renting a plot in a community garden.
    script:
      part: 1
      speakers: {Secretary: slt, Caller: awb}
      lines:
        - speaker: Secretary
          text: Hello, Mill Lane Community Garden.
        - speaker: Caller
          text: Hello. I'm ringing to ask whether you have any plots free. I'd like to grow my own vegetables.
        - speaker: Secretary
          text: We have a few. Let me take your details. What's your name?
        - speaker: Caller
          text: Andrew Selwin. That's S-E-L-W-I-N.
          spoken: Andrew Selwin. That's ess, ee, el, double you, eye, en.
        - speaker: Secretary
          text: Thank you. Now, I can offer you plot number nine. Oh, no, sorry, that one was taken yesterday. Yours would be number twenty-four.
        - speaker: Caller
          text: What's it like?
        - speaker: Secretary
          text: It's the same size as all the others, and it gets sun all day. But nobody has touched it for three years, so you'll have a lot of digging to do.
        - speaker: Caller
          text: I don't mind that. How much is the rent?
        - speaker: Secretary
          text: It's £72 a year, and that includes water.
          spoken: It's seventy two pounds a year, and that includes water.
        - speaker: Caller
          text: And do I need my own tools?
        - speaker: Secretary
          text: No. We keep plenty in the shed, and you don't have to pay anything to use them. Just don't take them home.
        - speaker: Caller
          text: Good. A friend told me that I could keep chickens there.
        - speaker: Secretary
          text: You could until last year, but we had trouble with foxes, so that's been stopped. We did talk about allowing bees, but the neighbours objected. You're welcome to dig a small pond and keep fish, though.
        - speaker: Caller
          text: I'll think about it. So what do I do next?
        - speaker: Secretary
          text: First, come and have a tour. We do those every Saturday. Second, if you like what you see, sign the contract.
        - speaker: Caller
          text: And then I can start?
        - speaker: Secretary
          text: Nearly. The last thing is to collect your key. But before we hand that over, you have to watch a video. It's about safety, and it only takes ten minutes.
        - speaker: Caller
          text: That's fine. I'll see you on Saturday.
    items:
      - id: q1
        question_type: form_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 4
        heading: Community garden enquiry
        prompt: 'Name: Andrew ___'
        accepted_answers: [Selwin]
        max_word_count: 1
        error_type: spelling
        evidence: S-E-L-W-I-N
        explanation: He spells it S-E-L-W-I-N. The fifth letter is I, not Y.
      - id: q2
        question_type: form_completion
        criterion: listening_distractors
        difficulty_band: 4
        prompt: 'Plot number: ___'
        accepted_answers: [twenty-four, 24, twenty four, number 24, plot 24]
        max_word_count: 1
        allows_number: true
        error_type: missed_correction
        evidence: Yours would be number twenty-four.
        explanation: She offers number nine, then says sorry because it is taken. His plot is twenty-four.
      - id: q3
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 5.5
        prompt: What is the disadvantage of the plot?
        options:
          - It is smaller than the others.
          - It is often in the shade.
          - It has been neglected.
        answer: C
        error_type: missed_paraphrase
        evidence: nobody has touched it for three years
        explanation: A plot that nobody has touched is neglected. It is the normal size and gets sun all day.
      - id: q4
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 5.5
        prompt: The annual rent is £___.
        accepted_answers: [72, £72, 72 pounds, (£)72.00, seventy-two (pounds), seventy two (pounds)]
        max_word_count: 1
        allows_number: true
        error_type: number_or_date
        evidence: It's £72 a year
        explanation: “A year” means annual, and the price is seventy-two pounds. Water does not cost extra.
      - id: q5
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 4
        prompt: What does the woman say about the tools?
        options:
          - There are a lot of them.
          - They are cheap to hire.
          - Members can take them home.
        answer: A
        error_type: missed_paraphrase
        evidence: We keep plenty in the shed
        explanation: “Plenty” means a lot. The tools are free, so nobody hires them, and she tells him not to take them home.
      - id: q6
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 5.5
        prompt: What are members allowed to keep?
        options:
          - Chickens
          - Fish
          - Bees
        answer: B
        error_type: keyword_match
        evidence: You're welcome to dig a small pond and keep fish
        explanation: Fish are allowed. Chickens were allowed until last year, and bees were only discussed.
      - id: q7
        question_type: flow_chart_completion
        criterion: listening_following_structure
        difficulty_band: 4
        heading: How to become a member
        prompt: 'First step: Come for a ___.'
        accepted_answers: [tour]
        max_word_count: 1
        error_type: missed_signpost
        evidence: First, come and have a tour.
        explanation: “First” introduces the tour. Signing the contract is the second step.
      - id: q8
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 5.5
        prompt: What must the man do straight after signing the contract?
        options:
          - Collect a key
          - Meet his neighbours
          - Watch a short film
        answer: C
        error_type: missed_signpost
        evidence: But before we hand that over, you have to watch a video.
        explanation: The key is mentioned first, but “before we hand that over” puts the video ahead of it.
  - id: remeasure-1-listening-2
    title: How desert ants find their way
    time_limit_seconds: 260
    introduction: You will hear part of a lecture on animal navigation.
    script:
      part: 4
      speakers: {Lecturer: rms}
      lines:
        - speaker: Lecturer
          text: Most ants find their way home by following a chemical trail. On the salt flats of North Africa, where the ground is scorching, such a trail wouldn't last. Yet the desert ant wanders far in search of dead insects, dodging the spiders that hunt it, and then runs home in an almost straight line.
        - speaker: Lecturer
          text: To do that, it needs to know two things, direction and distance. I'll take distance first, since it produced the more famous experiment.
        - speaker: Lecturer
          text: It was once proposed that the ants judge it by the energy they've used, but loading them with weights made no difference. Honey bees rely on the scenery flowing past their eyes, and in these ants that plays a minor part at best. What they chiefly keep track of is their steps.
        - speaker: Lecturer
          text: To show this, researchers caught ants at a feeder, and lengthened their legs by attaching pig bristles with glue. On the return trip, those animals marched confidently past the nest before they began to look for it.
        - speaker: Lecturer
          text: I'll return to that search in a moment. As for the other half of the problem, you might expect landmarks to be the key, but there are very few out there. The main reference is the sky, with the wind as a reserve.
        - speaker: Lecturer
          text: Now, a system like this has a built-in weakness. Each estimate rests on the one before, so that a slip which is trivial near the start of an outing is carried forward and added to by every later one.
        - speaker: Lecturer
          text: Hence the search I mentioned. An ant that fails to find the entrance neither waits nor retraces its route. It runs in loops, which grow steadily wider.
        - speaker: Lecturer
          text: All this has attracted the interest of engineers, who want to build vehicles that can find their way without satellites.
        - speaker: Lecturer
          text: Their robots will be our subject later in the term, after we've covered bird migration. Before either, though, we need to see how so small a brain does the arithmetic, and that's where we'll pick up next time.
        - speaker: Lecturer
          text: One last thing. The handbook tells you to prepare by reading chapter six, and in past years I've swapped that for the original paper. But students found the paper heavy going, and the chapter is now out of date, so although I once swore I'd never set a documentary, that's what you'll find on the course page.
    items:
      - id: q1
        question_type: note_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 6.5
        heading: Desert ants
        prompt: 'Dangers outside the nest: heat and ___'
        accepted_answers: [spiders]
        max_word_count: 1
        error_type: singular_plural
        evidence: dodging the spiders that hunt it
        explanation: Spiders hunt the ant, and the word is plural. Dead insects are its food, not a danger.
      - id: q2
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 6.5
        prompt: Which clue to distance may the ants use, but only slightly?
        options:
          - The energy they spend
          - The movement of the scenery
          - The number of steps they take
        answer: B
        error_type: keyword_match
        evidence: Honey bees rely on the scenery flowing past their eyes, and in these ants that plays a minor part at best.
        explanation: Scenery “plays a minor part at best”. The idea about energy was tested and rejected, and steps are the main clue.
      - id: q3
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 6.5
        prompt: What did researchers do to the ants that they caught at a feeder?
        options:
          - They made them taller.
          - They gave them loads to carry.
          - They put them beyond the nest.
        answer: A
        error_type: missed_paraphrase
        evidence: lengthened their legs by attaching pig bristles with glue
        explanation: Lengthening their legs made the ants taller. Weights belonged to another test, and the ants walked past the nest by themselves.
      - id: q4
        question_type: sentence_completion
        criterion: listening_following_structure
        difficulty_band: 6.5
        prompt: To judge direction, the ants depend mostly on the ___.
        accepted_answers: [sky]
        max_word_count: 1
        error_type: missed_signpost
        evidence: As for the other half of the problem, you might expect landmarks to be the key, but there are very few out there. The main reference is the sky
        explanation: “The other half of the problem” signals the move from distance to direction. The sky is the main guide, and the wind is only a reserve.
      - id: q5
        question_type: single_choice
        criterion: listening_paraphrase
        difficulty_band: 8
        prompt: What does an ant do if it misses the nest?
        options:
          - It doubles back along its own path.
          - It patrols a circuit of fixed size.
          - It spirals progressively outwards.
        answer: C
        error_type: missed_paraphrase
        evidence: It runs in loops, which grow steadily wider.
        explanation: Loops that “grow steadily wider” form a spiral, not a fixed circuit. The lecturer says that the ant does not retrace its route.
      - id: q6
        question_type: sentence_completion
        criterion: listening_detail_and_spelling
        difficulty_band: 8
        prompt: Engineers hope to design vehicles that do not rely on ___.
        accepted_answers: [satellites]
        max_word_count: 1
        error_type: spelling
        evidence: vehicles that can find their way without satellites
        explanation: “Without” matches “do not rely on”. “Satellites” has one T at first, then a double L, and is plural.
      - id: q7
        question_type: single_choice
        criterion: listening_following_structure
        difficulty_band: 8
        prompt: What will the next lecture be about?
        options:
          - Robots based on ants
          - How ants process information
          - How migrating birds navigate
        answer: B
        error_type: missed_signpost
        evidence: Before either, though, we need to see how so small a brain does the arithmetic
        explanation: “Before either” puts the ant’s brain ahead of both birds and robots, although those are mentioned first.
      - id: q8
        question_type: single_choice
        criterion: listening_distractors
        difficulty_band: 8
        prompt: How should students prepare for the next class?
        options:
          - By watching a film
          - By reading a research article
          - By studying a textbook chapter
        answer: A
        error_type: missed_correction
        evidence: although I once swore I'd never set a documentary, that's what you'll find on the course page
        explanation: He once said he would never set a documentary, but now he has. The paper was too hard and the chapter is out of date.
