groups:
  - id: remeasure-4-reading-1
    title: The apple detective
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - Farmers in the Lidden Valley once grew more than two hundred kinds of apple. Some were for cooking, some were for
        juice, and some could be stored until spring. After 1960, however, supermarkets wanted fruit that was always the
        same size and colour. Farmers cut down their old trees and planted just three modern kinds. Within thirty years,
        most of the valley's traditional apples had been forgotten.
      - Walter Finch has spent his retirement looking for them. He worked as a postman for thirty-five years, so he already
        knew which gardens had old trees. He also studies historical maps to see where orchards used to be. In spring, he
        rides slowly through the valley on the local train, looking out for blossom. Every autumn he sets up a table at
        the market, where people bring him fruit that they cannot name.
      - Naming an apple takes time. Finch first compares its shape and colour with paintings in a book from 1884. If he
        thinks he has found something rare, he sends a leaf to a university laboratory for testing. So far he has rediscovered
        forty-one kinds. His favourite, the Lidden Gold, was growing behind a petrol station. The tree was going to be cut
        down the following week to make room for a car wash.
      - An apple tree grown from a seed will not produce the same fruit as its parent. To save an old kind, Finch must cut
        a small branch and join it to the roots of a young tree. He always makes three copies and plants them in three different
        villages. He began doing this after a single storm destroyed the only example of an apple that had taken him six
        years to find.
      - Some people ask why it matters, especially as several of the old apples taste terrible. Finch replies that taste
        is not everything. One kind flowers late and so escapes spring frosts. Another stays healthy in very dry summers.
        Scientists may need these qualities to develop the fruit of the future. There are still more than a hundred names
        on his list, and at seventy-nine he has just bought a new pair of walking boots.
    items:
      - id: q1
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: What is paragraph B mainly about?
        options:
          - Why Finch became interested in apples
          - How Finch searches for old apples
          - How Finch gives names to apples
          - Where Finch sells his apples
        answer: B
        error_type: detail_vs_main_idea
        evidence: He also studies historical maps to see where orchards used to be.
        explanation: Gardens, maps, the train and the market are all ways of finding apples. He goes to the market to see
          fruit, not to sell it.
      - id: q2
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 5.5
        prompt: What is paragraph E mainly about?
        options:
          - Why old apples are worth saving
          - How the weather damages apple trees
          - Why some old apples taste bad
          - How scientists develop new apples
        answer: A
        error_type: detail_vs_main_idea
        evidence: Scientists may need these qualities to develop the fruit of the future.
        explanation: The paragraph answers the question of why the work matters. Taste, weather and scientists are details
          in that answer.
      - id: q3
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: What job did Finch do before he retired?
        accepted_answers:
          - (a) postman
        max_word_count: 2
        error_type: wrong_location
        evidence: He worked as a postman for thirty-five years
        explanation: “Worked as” introduces the job that he did before his retirement. The farmers in the first paragraph
          are other people.
      - id: q4
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5.5
        prompt: Finch found the apple that he likes best at the back of a ___.
        accepted_answers:
          - petrol station
        max_word_count: 2
        error_type: missed_paraphrase
        evidence: His favourite, the Lidden Gold, was growing behind a petrol station.
        explanation: “His favourite” is the one that he likes best, and “behind” means at the back of. The car wash had
          not been built yet.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: Finch has found more than forty kinds of old apple.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: So far he has rediscovered forty-one kinds.
        explanation: Forty-one is more than forty, and “rediscovered” means found again. The larger numbers describe other
          things.
      - id: q6
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5.5
        prompt: Finch preserves old kinds of apple by planting their seeds.
        answer: 'False'
        error_type: keyword_match
        evidence: An apple tree grown from a seed will not produce the same fruit as its parent. To save an old kind, Finch
          must cut a small branch
        explanation: He has to use a branch. Seeds are mentioned only to explain why they would not work.
      - id: q7
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: What can we understand about the Lidden Gold?
        options:
          - It was Finch's first discovery.
          - It is the valley's oldest apple.
          - It is now sold in local shops.
          - Its tree was very nearly lost.
        answer: D
        error_type: unsupported_inference
        evidence: The tree was going to be cut down the following week
        explanation: Finch found the tree only a week before it was going to be cut down. It is his favourite, but nothing
          says that it was his first.
      - id: q8
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5.5
        prompt: What can we understand from paragraph D?
        options:
          - Finch keeps his copies in his own garden.
          - It takes six years to make a copy of a tree.
          - Finch has not always made three copies.
          - Young trees survive storms better than old ones.
        answer: C
        error_type: unsupported_inference
        evidence: He began doing this after a single storm destroyed the only example of an apple
        explanation: He “began doing this” after a storm, so he did not do it before. Six years is how long he searched
          for one apple.
  - id: remeasure-4-reading-2
    title: The eight-minute rule
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - When the province of Keld required its ambulances to reach three quarters of urgent calls within eight minutes,
        the service was managing barely half. Three years later the target had been met, and the minister responsible had
        been promoted. It was some time before a statistician, Leila Haddad, thought to plot the individual journeys on
        a graph. She found a remarkable number that had taken seven minutes and fifty-odd seconds, and almost none that
        had taken just over eight. Traffic is not usually so obliging.
      - Adjusted records, however, were the lesser problem. More consequential were the changes that were entirely within
        the rules. Vehicles were withdrawn from rural districts, where the deadline would be missed in any case, and concentrated
        in towns. Paramedics were sent out on bicycles, which stopped the clock on arrival but could convey nobody to hospital.
        And since a call answered in nine minutes counted as no less a failure than one answered in forty, a patient for
        whom the deadline had passed ceased, statistically speaking, to be worth hurrying for.
      - Response time had not been a foolish thing to measure. In the years before the target, the stations that arrived
        soonest really were those whose patients did best, because promptness was a by-product of good maintenance, sensible
        rotas and alert staff. But once it was rewarded, managers found ways of producing it directly, without the virtues
        of which it had been a symptom. The figure was informative only for as long as nobody had a particular reason to
        care about it.
      - 'Some conclude that professionals should simply be trusted to get on with their work. This is to forget why the
        target was introduced. The unmeasured service had been no paradise: crews at certain stations routinely finished
        their meals before responding. Haddad herself estimates that, when every distortion has been allowed for, about
        half of the reported improvement was genuine. The neighbouring province, which set no targets and whose statistics
        are consequently above suspicion, recorded no improvement whatever.'
      - Keld has since replaced its single target with fourteen indicators, on the theory that they cannot all be manipulated
        at once. Perhaps not, though neither can they all be remembered. Haddad's own proposal is that inspectors should
        decide only at the end of each year, by drawing lots, which aspects of performance to examine. Managers have protested
        that they would then have no idea what to concentrate on, and would be reduced to trying to run a generally good
        service. She has not felt it necessary to reply.
    option_lists:
      paragraphs:
        title: Paragraphs
        options:
          - Paragraph A
          - Paragraph B
          - Paragraph C
          - Paragraph D
          - Paragraph E
      headings:
        title: List of headings
        options:
          - The link between speed and survival
          - A measure that was flawed from the start
          - Why abandoning targets is no answer
          - How using a sign destroys its meaning
          - Poor working conditions for crews
          - The case for trusting professionals
    items:
      - id: q1
        question_type: multiple_choice
        criterion: reading_locating_information
        difficulty_band: 6.5
        prompt: Which TWO permitted methods did the service use to meet the target?
        options:
          - Moving resources to urban areas
          - Classifying fewer calls as urgent
          - Using transport that could not carry patients
          - Shortening the crews' meal breaks
          - Taking patients to nearer hospitals
        answers:
          - A
          - C
        error_type: missed_paraphrase
        evidence: Vehicles were withdrawn from rural districts, where the deadline would be missed in any case, and concentrated
          in towns. Paramedics were sent out on bicycles
        explanation: Vehicles were moved to towns, and bicycles were used. Meals are mentioned only as a problem before
          the target.
      - id: q2
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 8
        prompt: Which paragraph contains a case in which trustworthy figures accompanied a lack of progress?
        option_list: paragraphs
        answer: D
        error_type: missed_paraphrase
        evidence: The neighbouring province, which set no targets and whose statistics are consequently above suspicion,
          recorded no improvement whatever.
        explanation: “Above suspicion” means trustworthy, and that province did not improve. Keld's earlier figures were
          also informative, but they are not linked to a lack of progress.
      - id: q3
        question_type: yes_no_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6.5
        prompt: The altering of records did more harm than the practices that the rules allowed.
        answer: 'No'
        error_type: writer_attitude
        evidence: Adjusted records, however, were the lesser problem. More consequential were the changes that were entirely
          within the rules.
        explanation: The writer calls altered records “the lesser problem”. Cheating sounds worse, but the writer says the
          opposite.
      - id: q4
        question_type: yes_no_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 8
        prompt: Before the target, fast responses reflected wider strengths in a station.
        answer: 'Yes'
        error_type: missed_paraphrase
        evidence: promptness was a by-product of good maintenance, sensible rotas and alert staff
        explanation: Speed was a “by-product” and a “symptom” of a well-run station. The old service had faults, but that
          does not contradict this claim.
      - id: q5
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 6.5
        prompt: What does paragraph A suggest about the minister's promotion?
        options:
          - It was delayed by doubts about the figures.
          - It prompted Haddad to begin her analysis.
          - It led to the target being made stricter.
          - It came before the data was closely examined.
        answer: D
        error_type: unsupported_inference
        evidence: the minister responsible had been promoted. It was some time before a statistician, Leila Haddad,
          thought to plot the individual journeys on a graph.
        explanation: “It was some time before” shows that the journeys were studied only later. One event followed the
          other, but nothing says that the promotion caused her study.
      - id: q6
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 8
        prompt: Why, it is implied, has Haddad not replied to the managers?
        options:
          - The fourteen indicators have made her plan unnecessary.
          - She accepts that her plan would confuse them.
          - Their objection describes the result she wants.
          - She believes that inspectors should answer them.
        answer: C
        error_type: unsupported_inference
        evidence: would be reduced to trying to run a generally good service. She has not felt it necessary to reply.
        explanation: A generally good service is exactly her aim, so the complaint makes her case for her. Her silence shows
          confidence, not defeat.
      - id: q7
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 8
        prompt: Choose the heading for paragraph C.
        option_list: headings
        answer: D
        error_type: detail_vs_main_idea
        evidence: The figure was informative only for as long as nobody had a particular reason to care about it.
        explanation: Speed signalled quality until it was rewarded, and then it stopped doing so. Its link with patients'
          results is only the first step of that argument.
      - id: q8
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 6.5
        prompt: Choose the heading for paragraph D.
        option_list: headings
        answer: C
        error_type: detail_vs_main_idea
        evidence: This is to forget why the target was introduced.
        explanation: The paragraph shows that things were worse without a target. Trusting professionals is the view that
          it rejects.
