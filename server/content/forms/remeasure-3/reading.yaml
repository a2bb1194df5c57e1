groups:
  - id: remeasure-3-reading-1
    title: Oysters return to Fallow Bay
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - A hundred and fifty years ago, the floor of Fallow Bay was covered with oysters. They were so cheap that poor families
        ate them several times a week. Then the railway arrived, and fishermen could suddenly sell as many as they could
        catch to the cities. Oysters were taken faster than they could grow. Waste from a paper factory killed most of those
        that were left, and by 1950 there were none at all.
      - The bay lost more than a source of food. Oysters feed by pumping water through their bodies, and this removes tiny
        pieces of dirt and plant material. Their shells form reefs where young fish can hide. These reefs also slow down
        waves, which protects the coast during storms. Without oysters, the water of the bay turned brown, and there were
        fewer fish every year.
      - In 2015, a biologist named Hana Okoro decided to bring them back. Young oysters need a hard surface to grow on,
        and they prefer old shells, but the bottom of the bay was now soft mud. Okoro therefore asked restaurants to save
        their empty shells. Students collected these every Monday and left them in a field for a year, so that the sun could
        clean them. The shells were then dropped into the bay, and young oysters were placed on top.
      - The first reef was built near the mouth of the river, because it was easy to reach. That winter, floods carried
        down so much mud that the reef was buried, and nearly all the oysters died. The team built the next one on the far
        side of the bay, although the boat journey took an hour longer. There, seven out of ten survived.
      - Today the bay has about two million oysters, living on six separate reefs. Nobody is allowed to catch them yet,
        but the water is clearer, and divers have seen seahorses for the first time in living memory. Local fishermen used
        to call the project a waste of money. Now several of them carry shells out to the reefs in their own boats, and
        they refuse to accept any payment.
    option_lists:
      headings:
        title: List of headings
        options:
          - Why oysters matter to a bay
          - The damage done by one storm
          - Cheap ways to cook seafood
          - How the oysters disappeared
          - The building of a new railway line
    items:
      - id: q1
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 4
        prompt: Choose the heading for paragraph A.
        option_list: headings
        answer: D
        error_type: detail_vs_main_idea
        evidence: Oysters were taken faster than they could grow.
        explanation: The paragraph goes from many oysters to none and gives the reasons. The railway is only one of the
          causes.
      - id: q2
        question_type: matching_headings
        criterion: reading_main_ideas
        difficulty_band: 5.5
        prompt: Choose the heading for paragraph B.
        option_list: headings
        answer: A
        error_type: detail_vs_main_idea
        evidence: The bay lost more than a source of food.
        explanation: The paragraph lists three useful things that oysters do. Storms are mentioned in just one of them.
      - id: q3
        question_type: short_answer
        criterion: reading_locating_information
        difficulty_band: 4
        prompt: On which day of the week were the empty shells collected?
        accepted_answers:
          - (on) Monday
          - (on) Mondays
          - every Monday
        max_word_count: 2
        error_type: wrong_location
        evidence: Students collected these every Monday
        explanation: Scan for a day with a capital letter. “These” means the empty shells in the sentence before.
      - id: q4
        question_type: sentence_completion
        criterion: reading_locating_information
        difficulty_band: 5.5
        prompt: Before going into the water, the shells spent twelve months in a ___.
        accepted_answers:
          - field
        max_word_count: 1
        error_type: missed_paraphrase
        evidence: left them in a field for a year
        explanation: “Twelve months” matches “a year”. The shells came from restaurants, but they were kept in a field.
      - id: q5
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 4
        prompt: People can now catch oysters in Fallow Bay if they wish.
        answer: 'False'
        error_type: missed_paraphrase
        evidence: Nobody is allowed to catch them yet
        explanation: Catching them is not allowed. There are many oysters now, but that does not mean people can take them.
      - id: q6
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 5.5
        prompt: The site of the first reef was chosen for its convenience.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: The first reef was built near the mouth of the river, because it was easy to reach.
        explanation: “Easy to reach” means convenient. The site turned out badly, but the statement is only about why it
          was chosen.
      - id: q7
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 5.5
        prompt: Why did the team probably choose the far side of the bay?
        options:
          - Wild oysters were still living there.
          - The water there was warmer.
          - Less mud from the river would reach it.
          - Fewer fishing boats went there.
        answer: C
        error_type: unsupported_inference
        evidence: floods carried down so much mud that the reef was buried
        explanation: Mud from the river destroyed the first reef, so they moved away from it. No wild oysters were left
          anywhere in the bay.
      - id: q8
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 4
        prompt: What can we understand about the fishermen who carry shells to the reefs?
        options:
          - They have changed their opinion.
          - They need the extra money.
          - They liked the plan from the start.
          - They have given up fishing.
        answer: A
        error_type: writer_attitude
        evidence: Local fishermen used to call the project a waste of money. Now several of them carry shells out to the
          reefs in their own boats
        explanation: Fishermen used to call the project a waste of money, and now these ones help it. They refuse payment,
          so money is not their reason.
  - id: remeasure-3-reading-2
    title: Why translate it again?
    time_limit_seconds: 600
    introduction: Read the passage and answer the questions. The people and places named in this passage are invented.
    passage:
      - Ilse Varga's novel The Salt Orchard has been translated into English five times since it appeared in 1887, and a
        sixth version is promised. Readers in her own country, meanwhile, make do with the one she wrote. It is a curious
        fact that an original is allowed to grow old, its dated expressions acquiring a kind of dignity, whereas a translation
        of the same age is merely thought to need replacing. We accept that an author belongs to her period; from a translator
        we expect a clear window, and are irritated to find that the glass has a period too.
      - Publishers like to present each new version as a step closer to the truth. The first translator, on this account,
        tames a foreign book for a nervous public, and successors gradually restore its strangeness. The scholar Daniel
        Achterberg, who has compared all five Orchards line by line, finds no such progression. The version of 1891, though
        it omits a chapter thought improper, follows Varga's sprawling sentences more closely than any since; that of 1962
        chops them into the terse units then admired. Each translator, he concludes, was chiefly concerned to avoid whatever
        the previous one had done.
      - There are also motives that prefaces do not mention. Varga's work is long out of copyright, but the more recent
        translations are not, and a firm that wants the title on its list may find it cheaper to commission a version than
        to license a competitor's. A new translation, moreover, stands some chance of being reviewed, which a reprint does
        not. It is noticeable that the urgent artistic need for a fresh rendering is felt mainly in the case of books that
        are set for university courses.
      - 'Reviewers, few of whom can read the original, generally praise such versions for being “fluent”. But Varga was
        not fluent. Her first critics complained that she wrote like someone moving furniture, and the awkwardness was deliberate:
        her narrator is a half-educated man struggling to say what he has never said before. A translator who reproduces
        the effect will be suspected of incompetence, while one who smooths it away will be congratulated on having captured
        her voice.'
      - None of this is an argument against a sixth attempt. No version can convey everything, and a reader who consults
        several may, by noting where they diverge, detect ambiguities that a native speaker passes over unawares. My regret
        concerns the arithmetic. There are perhaps four people alive capable of translating well from Varga's language,
        and its literature includes some hundreds of fine novels that have not been put into English even once.
    option_lists:
      paragraphs:
        title: Paragraphs
        options:
          - Paragraph A
          - Paragraph B
          - Paragraph C
          - Paragraph D
          - Paragraph E
    items:
      - id: q1
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 6.5
        prompt: Which paragraph contains a reference to material being left out for moral reasons?
        option_list: paragraphs
        answer: B
        error_type: wrong_location
        evidence: it omits a chapter thought improper
        explanation: “Omits” means leaves out, and “improper” gives the moral reason. Smoothing away awkward style is a
          different kind of change.
      - id: q2
        question_type: matching_information
        criterion: reading_locating_information
        difficulty_band: 8
        prompt: Which paragraph contains an advantage that foreign readers may have over readers of the original?
        option_list: paragraphs
        answer: E
        error_type: missed_paraphrase
        evidence: a reader who consults several may, by noting where they diverge, detect ambiguities that a native speaker
          passes over unawares
        explanation: Comparing versions can reveal double meanings that native speakers miss. The opening also contrasts
          the two groups, but names nothing that foreign readers gain.
      - id: q3
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 6.5
        prompt: Varga intended the style of her novel to seem clumsy.
        answer: 'True'
        error_type: missed_paraphrase
        evidence: the awkwardness was deliberate
        explanation: “Deliberate” means intended, and “awkwardness” is clumsiness. Critics complained about it, but it was
          not an accident.
      - id: q4
        question_type: true_false_not_given
        criterion: reading_evaluating_statements
        difficulty_band: 8
        prompt: At least one later translator kept more of Varga's sentence structure than the translator of 1891.
        answer: 'False'
        error_type: false_vs_not_given
        evidence: follows Varga's sprawling sentences more closely than any since
        explanation: “More closely than any since” covers every later version. Not Given is tempting because only one later
          version is described.
      - id: q5
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 6.5
        prompt: What does the writer imply by mentioning university courses?
        options:
          - Varga's novel is too difficult for most readers.
          - Reliable sales lie behind many new versions.
          - Students need especially accurate translations.
          - Academics make the best literary translators.
        answer: B
        error_type: writer_attitude
        evidence: the urgent artistic need for a fresh rendering is felt mainly in the case of books that are set for university
          courses
        explanation: Set books have guaranteed buyers, and the paragraph is about money. “Urgent artistic need” is ironic,
          so the point is not what students need.
      - id: q6
        question_type: single_choice
        criterion: reading_inference
        difficulty_band: 8
        prompt: What does the writer mean by “My regret concerns the arithmetic”?
        options:
          - Too few readers compare different versions.
          - A sixth version is unlikely to cover its costs.
          - Translators are paid too little for their work.
          - Scarce talent could be put to better use.
        answer: D
        error_type: unsupported_inference
        evidence: There are perhaps four people alive capable of translating well from Varga's language, and its literature
          includes some hundreds of fine novels
        explanation: With four translators and hundreds of untranslated books, repeating one book means neglecting another.
          The “arithmetic” is about people and novels, not money.
      - id: q7
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 6.5
        prompt: What is the main point of paragraph B?
        options:
          - Versions react to each other rather than improve.
          - Short sentences suit English readers best.
          - Each version comes nearer to the original.
          - Early translators were too cautious with foreign books.
        answer: A
        error_type: detail_vs_main_idea
        evidence: Each translator, he concludes, was chiefly concerned to avoid whatever the previous one had done.
        explanation: Achterberg finds reaction, not progress. The idea that each version comes nearer is the publishers'
          claim, which the paragraph rejects.
      - id: q8
        question_type: single_choice
        criterion: reading_main_ideas
        difficulty_band: 8
        prompt: Which heading best suits paragraph D?
        options:
          - Why standards of translation are falling
          - How faithfulness comes to be penalised
          - The difficulty of creating a convincing narrator
          - An author misjudged by her first critics
        answer: B
        error_type: detail_vs_main_idea
        evidence: A translator who reproduces the effect will be suspected of incompetence, while one who smooths it away
          will be congratulated
        explanation: Reviewers blame the accurate translator and praise the inaccurate one. The early critics and the narrator
          are mentioned only to show what accuracy would require.
