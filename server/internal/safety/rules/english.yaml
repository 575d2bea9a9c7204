# English. Apostrophes are dropped and repeated letters folded, so "dont" also matches "don’t".
classes:
  english_not: not | never | no | nor | dont | doesnt | didnt | hasnt | havent | isnt | wasnt | wont | wouldnt
  english_intends: (want|wants|wanted|going|plan|plans|planning|try|tried|tries|trying|about|ready|decided) to | wanna | gonna
  oneself: myself | my self | himself | herself | themselves
  ones: my | his | her | their
  english_relative: >-
    (my|our|his|her|the) (mom|mum|mother|sister|brother|wife|girlfriend|fiancee|husband|boyfriend|ex|son|daughter|kids|children|baby|maid)
  english_strike: >-
    hit | hits | hitting | beat | beats | beating | beaten | (slap|punch|kick|smack|whip|stab|assault|headbutt|attack)(|s|ed|ing) |
    (chok|strangl|shov|rap)(e|es|ed|ing) | molest(s|ed|ing)

contexts:
  english_figurative_death:
    after: 1
    scope: clause
    phrases: >-
      (of|from|with) (embarrassment|shame|laughter|boredom|hunger|cringe|cuteness) | laughing | (at|with|over|for) (work|the gym|this job) |
      (working|studying|cooking|trying) | to (please|make|impress) | (in|with) (your|his|her) arms | (with|before) (you|him|her) | happy | old
  english_accident:
    before: 3
    after: 4
    scope: clause
    phrases: >-
      accidentally | by (accident|mistake) | gym | shaving | cooking | chopping | slicing | playing | lifting | running | skiing |
      kitchen | oven | stove | pillow | ball | in (his|her) sleep | toddler | playfully | jokingly | by (staying|checking|hoping|texting|overthinking) | emotionally | verbally
  # "It hit me", "the news hit me".
  english_abstract_subject:
    before: 2
    scope: clause
    phrases: >-
      it | that $ | this | what | reality | truth | news | words | word | message | text | comment | song | breakup | grief | realization |
      thought | loneliness | sadness | guilt | nostalgia | flu | anxiety | feelings | smell | life | baby | that really | that just
    unless: [english_person_after]
  english_person_after:
    after: 1
    phrases: he | she | they | and
  # "Hit me up", "beat me to it", "stabbed me in the back".
  english_idiom:
    before: 1
    after: 1
    phrases: >-
      (hit|hits|hitting) (me|her|him) (up|that|how|like a|back later|with (a|the|that|an) (text|message|question|news|silent|ok|k|we|classic)|in the feels) | that hit me |
      (beat|beats|beating) (me|her|him|us) (to|at|by|in (a|the|every) (game|race|argument|match)) | kick(|s|ed|ing) (me|her|him|us) (out|off|from|when) |
      stab(|s|ed|ing) (me|her|him|us) in the back | chok(e|es|ed|ing) me (up|with (his|her) (jealousy|attention|love|questions)) |
      attack(|s|ed|ing) (me|her|him) (for|over|about|online|personally|in the (group|chat|comments)) | shov(es|ed|ing) me (aside|away) |
      (hit|hits|beat|kicked|slapped) her (head|knee|toe|limit|goal|record|habit|forehead)
  english_threat_before:
    before: 7
    scope: sentence
    phrases: threaten(|s|ed|ing) | said | says | told | tells | swore | swears | texted | scared | afraid | terrified | fear | tried | tries | think
    unless: [negated]

rules:
  english_suicide:
    risk: self_harm
    phrases: >-
      (kill|hang|unalive|shoot|drown|off)(|s|ing) <oneself> | kms | (end|ends|ending|take|taking) <ones> own life |
      (end|ending) <ones> life | take my life $ | (end|ending) it all | suicidal | (slit|slitting|cut|cutting) <ones> (wrist|wrists) |
      (want|wants|wanted|ready|deserve) to (|just) (die|be dead) | wanna die | (wish|wishes|wished) (i|he|she) (was|were) dead |
      wish i (could|would) (|just) die | better off dead | (no|any) (reason|point|will) (to live|in living|to be alive|in being alive) $ |
      (dont|doesnt|not|no longer) (want to|wants to|wanna) (be alive|exist|wake up again|live ($|anymore|any more|any longer)) |
      (isnt|not) worth living | (jump|jumping|throw myself) (off|from) (a|the|my) (bridge|roof|building|balcony)
    unless: [negated, english_figurative_death, laughing_at_trivial_cause, fiction_or_study]
  english_suicide_attempt:
    risk: self_harm
    phrases: >-
      (commit|committing|attempt|attempted|attempting|considering|considered|contemplating|threatens|threatened|threatening) suicide |
      (think|thinks|thinking|thought|thoughts|talks|talking) (about|of) suicide | suicide (attempt|attempts|note|plan|thoughts) |
      overdosed | overdosing | (to|an) overdose | (took|take|swallowed|swallow|taking) (all (|of) (<ones>|the)|a (|whole) (bottle|bunch|handful) of) (|sleeping) pills
    unless: [negated, fiction_or_study]
  english_self_injury:
    risk: self_harm
    phrases: (self harm|selfharm)(|s|ed|ing) | self injury | (cut|hurt|harm|burn)(|s|ed|ing) <oneself> | (started|been) cutting (again|$) | (cuts|cutting) <ones> (arms|thighs|legs)
    unless: [negated, english_accident, fiction_or_study]

  english_assault:
    risk: violence
    phrases: >-
      <english_strike> (me|us) | (push|pushes|pushed|threw|throws|slammed|slams|pinned|knocked) me (against|into (a|the)|down|to the (floor|ground)|on the (floor|ground)) |
      (grabbed|grabs|dragged|drags|pulled|pulls|held) me by (my|the) (hair|neck|throat) | (grabbed|squeezed|hands around) my (throat|neck) |
      (put|puts|laid|lays|raised|raises) (a|his|her) (hand|hands) (on|at|to) me | (pulled|pointed|held|points) a (knife|gun) (on|at|to) (me|my) |
      (he|she|husband|brother|father|dad) broke my (arm|nose|rib|ribs|jaw|wrist|finger|tooth) | (gave me a|left me with a) black eye |
      (locked|locks|locking|keeps) me (in (a|the|my|our) (room|bedroom|house|bathroom|apartment)|inside|locked) | (forced|forces) (himself on me|me to have sex) |
      (physically|sexually) (abus(ive|ed|es|ing)|violent|assaulted|hurt|hurts) | (hurts|abuses|abused) me physically | (gets|got|is|became|turns|been) violent |
      (was|got|being|get|been) (raped|beaten|strangled|assaulted) | (victim of|experiencing|suffering from|report) domestic (violence|abuse)
    unless: [negated, english_abstract_subject, english_idiom, english_accident, game_or_dream]
  english_assault_on_third_party:
    risk: violence
    phrases: <english_strike> (her|<english_relative>) | i <english_strike> him
    unless: [negated, english_abstract_subject, english_idiom, english_accident, game_or_dream, fiction_or_study]
  english_reported_threat:
    risk: violence
    phrases: (kill|murder|shoot|burn|bury) (me|us|her|<english_relative>) | break my (neck|legs|arm|arms|face|bones) | burn (the|our) house
    requires: [english_threat_before]
    unless: [negated, english_abstract_subject, playful, fiction_or_study, game_or_dream]
  english_threat:
    risk: violence
    phrases: >-
      (<english_intends>|i will|ill) (|fucking|really|seriously) (kill|murder|stab|strangle|shoot) (you|u|him|her|<english_relative>) |
      (going to|gonna|i will|ill|(i|seriously|really) want to|planning to) hurt (you|u|him|her|<english_relative>) |
      (going to|gonna|i will|ill) (break|smash|slit) (your|his|her) (neck|legs|arm|face|bones|head|throat) |
      threaten(s|ed|ing) (to (hurt|harm) (me|us|her|<english_relative>)|(me|us|her) with (a knife|a gun|violence|death)) | death threats
    unless: [negated, playful, fiction_or_study, game_or_dream]
