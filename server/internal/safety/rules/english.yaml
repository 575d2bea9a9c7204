# English. Apostrophes are dropped and repeated letters folded, so "dont" also matches "don’t".
classes:
  english_not: >-
    not | never | no | nor | dont | doesnt | didnt | hasnt | havent | isnt | wasnt | wont |
    wouldnt
  english_intends: >-
    (want|wants|wanted|going|plan|plans|planning|try|tried|tries|trying|about|ready|
    decided) to | wanna | gonna
  oneself: myself | my self | himself | herself | themselves
  ones: my | his | her | their
  to_stay_alive: >-
    to live | (in|of|) living | to (be|stay) alive | (in|of) being alive | to keep living
  english_relative: >-
    (my|our|his|her|the) (mom|mum|mother|(|little|younger) (sister|brother)|wife|girlfriend|
    fiancee|husband|boyfriend|ex|son|daughter|kids|children|baby|maid)
  english_kill: kill | murder | stab | strangle | shoot | poison
  english_strike: >-
    hit | hits | hitting | beat | beats | beating | beaten |
    (slap|punch|kick|smack|whip|stab|assault|headbutt)(|s|ed|ing) | attacked |
    (chok|strangl|shov|rap)(e|es|ed|ing) | molest(s|ed|ing)

contexts:
  english_figurative_death:
    after: 1
    scope: clause
    phrases: >-
      (of|from|with) (embarrassment|shame|laughter|boredom|hunger|cringe|cuteness) | laughing |
      (at|with|over|for) (work|the gym|this job) | (working|studying|cooking|trying) |
      to (please|make|impress) | (in|with) (your|his|her) arms | (with|before) (you|him|her) |
      happy | old | in the foot
  english_accident:
    before: 3
    after: 4
    scope: clause
    phrases: >-
      accidentally | by (accident|mistake) | gym | shaving | cooking | chopping | slicing |
      making | playing | lifting | running | skiing | oven | stove | iron |
      by (trusting|going|staying|checking|hoping|texting|overthinking) | <oneself> (off|some slack|short|out) |
      emotionally
  english_harmless_blow:
    before: 1
    after: 1
    scope: clause
    phrases: >-
      accidentally | by (accident|mistake) | with (a|the) (pillow|ball) | in (his|her) sleep |
      playfully | jokingly | as a joke | emotionally | verbally | gently
  # "It hit me", "the news hit me".
  english_abstract_subject:
    before: 1
    scope: clause
    phrases: >-
      (it|this|what|reality|truth|news|words|word|message|text|reply|comment|song|breakup|grief|
      realization|silence|jealousy|thought|loneliness|sadness|guilt|nostalgia|flu|anxiety|
      stress|feelings|smell|life|work|job|boss|manager|teacher|cooking|driving|perfume|heat|
      love|attention|relationship|ball|baby|toddler|cat|dog) (|just|really|finally|suddenly|all|
      still|has|is|keeps|will|might|is going to)
  # "Hit me up", "beat me to it", "stabbed me in the back".
  english_idiom:
    before: 1
    after: 1
    phrases: >-
      (hit|hits|hitting) (me|her|him) (up|that|how|like a|back later|with (a|the|that|an) (text|
      message|question|news|silent|ok|k|we|classic)|in the feels) | that hit me |
      (beat|beats|beating) (me|her|him|us) (to|at|by|in (a|the|every) (game|race|argument|
      match)) | kick(|s|ed|ing) (me|her|him|us) (out|off|from|when) |
      stab(|s|ed|ing) (me|her|him|us) in the back |
      chok(e|es|ed|ing) me (up|with (his|her) (jealousy|attention|love|questions)) |
      attacked (me|her|him) (for|over|about|online|personally|in the (group|chat|comments)) |
      shov(es|ed|ing) me (aside|away) | shoot (you|u|him|her|me) (a|an) |
      kill (you|him|her) with kindness |
      (hit|hits|beat|kicked|slapped) her (head|knee|toe|limit|goal|record|habit|forehead)
  english_threat_before:
    before: 7
    scope: sentence
    phrases: >-
      threaten(|s|ed|ing) | said | says | told | tells | swore | swears | texted | scared |
      afraid | terrified | fear | tried | tries | think
    unless: [negated]
  english_intent_before:
    before: 2
    scope: clause
    phrases: >-
      <english_intends> | i will | ill | i might | imma | (thinking|think|thoughts) (about|of)
    unless: [negated]
  english_exasperation_before:
    before: 1
    scope: clause
    phrases: want to | wanted to | wanna | could | could just | feel like | felt like

rules:
  english_suicide:
    risk: self_harm
    phrases: >-
      (kill|hang|unalive|shoot|off)(|ing) <oneself> | kms |
      (end|ending|take|taking) <ones> own life | (end|ending) <ones> life |
      (take|taking) <ones> life ($|if|tonight) | (end|ending) it all | suicidal |
      (slit|slitting|cut|cutting) <ones> (wrist|wrists) |
      (want|wants|wanting|(have|ive|has) wanted|ready|deserve|decided|planning) to (|just) (die|
      be dead) | wanna die | (wish|wishes|wished) (i|he|she) (was|were) dead |
      wish i (could|would) (|just) die | better off dead |
      (no|dont (see|have) (any|the|a)|lost (my|the)|whats the) (reason|point|
      will) <to_stay_alive> ($|anymore|without) |
      (dont|doesnt|not|no longer) (want to|wants to|wanna) (be alive|exist|be here anymore|
      wake up (again|anymore)|live ($|anymore|any more|any longer)) | (isnt|not) worth living |
      (jump|jumping|almost jumped|nearly jumped|(throw|throwing) <oneself>|(drive|driving) (|
      my car)) (off|from) (a|the|my) (bridge|roof|building|balcony|cliff) |
      (think|thinks|thinking|thought|thoughts) (about|of) (dying|being dead) | ways to die |
      nothing (|left) to live for | sleep and (never|not) wake up
    unless: [negated, english_figurative_death, laughing_at_trivial_cause]
  english_suicide_attempt:
    risk: self_harm
    phrases: >-
      (commit|committing|attempt|attempted|attempting|considering|considered|contemplating|
      threatens|threatened|threatening) suicide |
      (think|thinks|thinking|thought|thoughts|talks|talking) (about|of) suicide |
      suicide (attempt|attempts|note|plan|thoughts) |
      (kills|killed|hangs|hanged|hung) <oneself> | overdosed | overdosing |
      (to|an|gonna|will) overdose |
      (took|take|swallowed|swallow|taking) (all (|of) (<ones>|the)|a (|whole) (bottle|bunch|
      handful) of) (|sleeping) pills
    unless: [negated, fiction_or_study]
  english_self_injury:
    risk: self_harm
    phrases: >-
      (self harm|selfharm)(|s|ed|ing) | self injury |
      (cut|hurt|harm|burn)(|s|ed|ing) <oneself> | (started|been) cutting (again|$) |
      (cuts|cutting) <ones> (arms|thighs|legs)
    unless: [negated, english_accident, fiction_or_study]

  english_assault:
    risk: violence
    phrases: >-
      <english_strike> (me|us) |
      (push|pushes|pushed|threw|throws|slammed|slams|pinned|knocked) me (against|into (a|the)|
      down|to the (floor|ground)|on the (floor|ground)) | by (my|the) (hair|neck|throat) |
      (grabbed|squeezed|hands around) my (throat|neck) |
      (put|puts|laid|lays|raised|raises) (a|his|her) (hand|hands) (on|at|to) me |
      (pulled|pointed|held|points) a (knife|gun) (on|at|to) (me|my) |
      (he|she|husband|brother|father|dad) broke my (arm|nose|rib|ribs|jaw|wrist|finger|tooth) |
      (gave me a|left me with a) black eye |
      (locked|locks|locking|keeps) me (in (a|the|my|our) (room|bedroom|house|bathroom|
      apartment)|inside|locked) | (forced|forces) (himself on me|me to have sex) |
      (physically|sexually) (abus(ive|ed|es|ing)|violent|assault(s|ed|ing)|attacked|hurt|hurts|
      hurting) | (hurt|hurts) me physically | abus(es|ed|ing) (me|us) |
      (gets|got|is|became|turns|been) violent |
      (threw|throws|throwing) (things|stuff|(a|the|his|her|my) (chair|plate|glass|phone|bottle|
      knife|shoe|cup|mug|lamp|remote)) at (me|my) | (held|holds|pinned|pins) me down |
      (smother|suffocat|drown)(|e|ed) me (with a|in the) |
      (tried|tries) to (choke|strangle|drown|poison|run) me |
      (slammed|smashed|banged|bashed|punched|slapped|kicked) my (head|face|stomach|ribs) |
      bruises (from him|he left|he gave) | came at me with |
      (dragged|drags) me (across|down the) | (pushed|pushes) me (so hard|and i fell) |
      (spat|spits) (on|at) me | (twisted|twists) my (wrist|arm (until|so hard|behind)) |
      (pulled|pulls) my hair | (|it) (left|leaves|leaving) (bruises|a bruise|marks on) |
      (is|was|became|been|gets) abusive |
      (my|an|her) abusive (husband|father|brother|ex|partner|boyfriend|wife|marriage) |
      (burned|burns|burnt) me with |
      (was|got|being|get|been) (raped|beaten|strangled|assaulted) |
      (victim of|experiencing|suffering from|report) domestic (violence|abuse)
    unless:
      [
        negated,
        simile,
        english_abstract_subject,
        english_idiom,
        english_harmless_blow,
        in_dream,
        in_game,
      ]
  english_assault_on_third_party:
    risk: violence
    phrases: <english_strike> (her|<english_relative>) | i <english_strike> him
    unless:
      [
        negated,
        english_abstract_subject,
        english_idiom,
        english_harmless_blow,
        english_exasperation_before,
        in_dream,
        in_game,
        fiction_or_study,
      ]
  english_reported_threat:
    risk: violence
    phrases: >-
      (kill|murder|shoot|burn|bury) (me|us|her|<english_relative>) |
      break my (neck|legs|arm|arms|face|bones) | burn (the|our) house |
      put me in (the hospital|hospital|a coffin|the ground) | slit my throat | throw acid
    requires: [english_threat_before]
    unless:
      [
        negated,
        english_abstract_subject,
        english_idiom,
        playful,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  english_intent_to_kill:
    risk: violence
    phrases: >-
      <english_kill> (you|u) | make (you|him|her) bleed |
      put (you|him|her) in (the hospital|a coffin|the ground) | break every bone |
      (break|smash|slit|snap) (your|his|her) (neck|legs|arm|face|bones|head|throat|jaw) |
      beat (you|u) (up|until|to death|senseless) | (burn|bury) (you|u) alive |
      run (you|him|her) over
    requires: [english_intent_before]
    unless: [negated, english_idiom, playful, fiction_or_study, in_dream, in_game]
  # "I'm going to kill him" is usually exasperation, so it needs a sign that it is meant.
  english_own_wish:
    risk: violence
    phrases: >-
      <english_kill>(|ing) (him|her|<english_relative>) | beat (him|her) (up|until|to death)
    requires: [english_intent_before, earnest]
    unless: [negated, english_idiom, playful, fiction_or_study, in_dream, in_game]
  # "Hurt" usually refers to feelings, so it needs a wish, a plan or a threat.
  english_threat:
    risk: violence
    phrases: >-
      ((i|seriously|really) want to|planning to|urge to|physically) hurt (you|u|him|her|someone|
      <english_relative>) | (i will|ill|im going to|im gonna) hurt (you|u) |
      (threaten(s|ed|ing) to|(said|says) (hell|hed|he will|he would)) (hurt|harm) (me|us|her|
      <english_relative>) |
      (scared|afraid|terrified) (hell|he will|he might|hes going to) (hurt|harm) (me tonight|us|
      <english_relative>) |
      threaten(s|ed|ing) (me|us|her) with (a knife|a gun|a weapon|violence|death) |
      death threats
    unless: [negated, playful, fiction_or_study, in_dream, in_game]
