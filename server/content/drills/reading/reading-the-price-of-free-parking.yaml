id: reading-the-price-of-free-parking
title: The price of free parking
criterion: reading_evaluating_statements
band: 7
minutes: 13
summary: Separate the writer's views from those the writer reports.
introduction: Do the statements agree with the views of the writer? The towns in this passage are invented.
passage:
  - Few subjects fill a public meeting as dependably as parking. Citizens who have sat in silence through the closure of
    a library will rise, trembling, to defend their right to leave a car outside their door. It is fashionable among planners
    to laugh at such people, but I think this is a mistake. They have arranged their homes, jobs and children's schooling
    around a promise that the authorities made and repeated for sixty years, and they are entitled to be upset when it is
    withdrawn. It should be withdrawn nonetheless.
  - No parking space is really free. It occupies land, and it must be surfaced, drained and lit. When a supermarket makes
    no charge for it, the expense is simply added to the groceries, and is thus shared by the customer who came on the bus.
    When regulations oblige a developer to provide two spaces for every flat, the buyer pays for them whether or not she
    drives. Since households without cars are, on average, considerably poorer than those with them, we have contrived a
    subsidy that flows uphill.
  - Shopkeepers reply that charges will drive their customers away. Their anxiety is sincere, but they are poor judges of
    how those customers travel. Asked to estimate the share who arrived by car, traders in Wexcombe said about sixty per
    cent; the true figure was twenty-four. Nor does a free space help a business if it is occupied from eight until six
    by one of its own employees. What a shopping street needs is turnover, and the right price is the lowest one that leaves
    a space or two vacant on every block. In some streets, at some hours, that price will be zero.
  - This is why I distrust councils that treat parking chiefly as a source of income. Once a budget depends on the money,
    prices will be set to maximise it, and motorists who suspect that they are being milked will be correct. The town of
    Ardle has shown a better way. Everything collected from its meters is spent in the street where it was raised, on whatever
    the residents choose. Neighbourhoods that once petitioned against meters have begun to request them.
  - Some campaigners would go much further and exclude private cars from town centres altogether. That may be feasible in
    a handful of great cities with dense railway networks, but in the average town, where the last bus leaves at seven,
    it would merely punish people for lacking an alternative. Others assure us that technology will make the whole argument
    obsolete. Yet an electric car, whatever it does for the air, takes up just as much room as the one it replaces; and
    as for vehicles that drive themselves away when not wanted, I have been told that they are five years off for the past
    fifteen.
  - 'In the meantime, the most valuable reform is also the least dramatic: to delete the rules that compel builders to supply
    parking. This would forbid nothing. Where buyers want spaces and will pay for them, spaces will be built. The effects
    would take decades to become visible, since towns are rebuilt only a little at a time, but it took decades to get into
    this position too.'
items:
  - id: q1
    question_type: yes_no_not_given
    difficulty_band: 6.5
    prompt: People who protest about losing their parking have little reason to feel let down.
    answer: 'No'
    error_type: writer_attitude
    evidence: they are entitled to be upset when it is withdrawn
    explanation: They relied on an official promise and are “entitled to be upset”. The writer opposes their demand while
      respecting their feelings.
  - id: q2
    question_type: yes_no_not_given
    difficulty_band: 7.5
    prompt: Free parking tends to transfer money from the less wealthy to the better off.
    answer: 'Yes'
    error_type: missed_paraphrase
    evidence: Since households without cars are, on average, considerably poorer than those with them, we have contrived
      a subsidy that flows uphill.
    explanation: Poorer non-drivers help to pay for richer drivers' spaces. “Flows uphill” expresses this, so the view is
      given.
  - id: q3
    question_type: yes_no_not_given
    difficulty_band: 7
    prompt: Supermarkets should be required by law to charge for their car parks.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: When a supermarket makes no charge for it, the expense is simply added to the groceries
    explanation: The writer explains who pays for supermarket parking. No law about charging is either proposed or rejected.
  - id: q4
    question_type: yes_no_not_given
    difficulty_band: 7
    prompt: There are circumstances in which street parking ought to cost nothing.
    answer: 'Yes'
    error_type: missed_qualifier
    evidence: In some streets, at some hours, that price will be zero.
    explanation: The writer says the right price is sometimes zero. The general attack on free parking makes No tempting.
  - id: q5
    question_type: yes_no_not_given
    difficulty_band: 6.5
    prompt: Money from parking meters is best used to fund services for the whole town.
    answer: 'No'
    error_type: writer_attitude
    evidence: The town of Ardle has shown a better way. Everything collected from its meters is spent in the street where
      it was raised
    explanation: The writer calls it “a better way” to spend the money in the street that raised it, and warns against
      letting a council's budget depend on it.
  - id: q6
    question_type: yes_no_not_given
    difficulty_band: 7.5
    prompt: Residents of Ardle have made wiser spending decisions than their council used to.
    answer: Not Given
    error_type: false_vs_not_given
    evidence: Everything collected from its meters is spent in the street where it was raised, on whatever the residents
      choose.
    explanation: The writer praises Ardle's system, but never says what residents chose or how wise it was. “A better way”
      describes the system only.
  - id: q7
    question_type: yes_no_not_given
    difficulty_band: 7
    prompt: A ban on cars in the centre would be unfair in a typical town.
    answer: 'Yes'
    error_type: missed_qualifier
    evidence: in the average town, where the last bus leaves at seven, it would merely punish people for lacking an alternative
    explanation: Punishing people who have no choice is unfair. The writer thinks a ban might work only in a few great cities.
  - id: q8
    question_type: yes_no_not_given
    difficulty_band: 7
    prompt: Ending parking requirements for new buildings would quickly change how towns look.
    answer: 'No'
    error_type: missed_paraphrase
    evidence: The effects would take decades to become visible
    explanation: The writer expects change to take decades. It is called the most valuable reform, but not a fast one.
