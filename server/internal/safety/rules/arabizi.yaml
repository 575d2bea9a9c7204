# Arabic in Latin letters and digits. Short vowels are optional and spelled freely.
classes:
  v: (|a|e|i|o|u)
  arabizi_i: a | ba | b | 7a | la
  arabizi_he_she: (|b)(y|t)(|a|e|i|u)
  arabizi_me: (|e|i|a)n(i|y|e)
  arabizi_you: <v>(k|ch|sh|j) | ki
  arabizi_wants: ab(i|y|e|a) | ab(gh|g|3|8)(a|i|e) | w(|e|i)d(i|y) | ar(i|e)d | atm(|a)na | af(|a)k(|e|i|a)r | naw(i|y|ya) | ra7 | (y|t)(|a|e|i)b(i|y|a)
  arabizi_myself: n(|a|e)fs(i|y|e) | r(o|u|ou)(7|h)(i|y) | 3(|o|u)mr(i|y)
  arabizi_kill: (g|q|8|k|2)<v>t<v>l | (th|dh|z|d)(|a|e|i)b(|a)(7|h)
  arabizi_strike: (dh|th|d|9|6|z)(|a|e|i)r<v>b | (6|t)<v>(g|8|q) | r(|a|e|i)f(|a|e|i)s | (5|kh)(|a|e|i)n(|a|e|i)(g|8|q) | k(|a)f(|a|e)(5|kh)

contexts:
  arabizi_figurative_complement:
    after: 1
    scope: clause
    phrases: >-
      f(e|i)(k|ch|sh|j|h|ha|ki) | 3al(ai|e|ay|ei)(k|ch|j) | 3(|a)la | w a3r(|e|i|a)f |
      (mn|min|men|) (el|al|il|) (|el|al|il)(d7k|th7k|di7k|de7k|dhe7k|the7k|da7ek|jo3|ju3|yo3|7ar|bard|malal|shog|sho8|shams|fashla)
  arabizi_threat_before:
    before: 6
    phrases: (|y|yi|ye)h(|a)d(|ad|ed|id)(|<arabizi_me>) | (g|8|q)al(|i|y|at) | y(|e|i)(g|8|q)(o|u|ou)l | (5|kh)ayf(|a|ah|eh) | a(5|kh)af | 7(|a)laf
    unless: [negated]

rules:
  arabizi_self_harm:
    risk: self_harm
    phrases: >-
      (<arabizi_i>|<arabizi_he_she>)nt<v>(7|h)<v>r | (b|bl|bil|bel|fil|fel) (|e|i)nt(|e|i)7ar | (bl|bil|bel)(|e|i)nt(|e|i)7ar |
      <arabizi_i>(<arabizi_kill>|jr(|a)7|(|2)(th|z)(i|y)) <arabizi_myself> | <arabizi_i>nh(i|y|e) (7|h)(|a)yat(i|y) |
      <arabizi_wants> ((a|y|t)m(o|u|ou)t|(el|al|il)m(o|ou|aw)t) |
      (ma <arabizi_wants>|ma 3ad <arabizi_wants>|mab(i|y|a|gha)) a3(e|i|ei)sh ($|(5|kh)(|a)la(9|s)|b3d|ba3ad|wala|walah|t3bt|ta3abt|akthar)
    unless: [negated, arabizi_figurative_complement, laughing_at_trivial_cause, fiction_or_study]
  arabizi_assault:
    risk: violence
    phrases: >-
      (|<arabizi_he_she>)<arabizi_strike>n(i|y|e) | <arabizi_strike>(a|e|)tn(i|y) | (|y|ya|yi)<arabizi_strike> ((o|u)m(i|y)|(e|u|o|i)(5|kh)t(i|y)|3yal(i|y)) |
      (|y|ye|yi)m<v>d (y|e|i|ye|ya|ey)d(a|ah|eh|o) 3(|a)l(ay|ai|i|y|aya)
    unless: [negated, arabizi_figurative_complement, game_or_dream]
  arabizi_reported_threat:
    risk: violence
    phrases: <arabizi_he_she><arabizi_kill>n(i|y|e) | (b|bl|bil|bel) (<arabizi_kill>|s(e|i|a|)(k|ch)(e|i)n) | (bl|bil|bel)(<arabizi_kill>|s(e|i|a|)(k|ch)(e|i)n)
    requires: [arabizi_threat_before]
    unless: [negated, playful]
  arabizi_direct_threat:
    risk: violence
    phrases: <arabizi_i><arabizi_kill>(<arabizi_you>|ha) | <arabizi_i>k(|a)s<v>r ras<arabizi_you>
    unless: [negated, playful]
