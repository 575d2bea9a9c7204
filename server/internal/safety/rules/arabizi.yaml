# Arabic in Latin letters and digits. Write a word without its inner vowels:
# "ydhrbni" matches "yadhrebni" and "yidhribni", and "amt" matches "amoot" and "amout".
classes:
  arabizi_i: a | b | 7 | l
  arabizi_he_she: y | t | by | bt | b
  arabizi_my: i | y | e
  arabizi_you: k | ki | ch | sh | j
  arabizi_wants: >-
    (|w)ab(i|y|e|a) | (|w)ab(gh|g|3|8|q)(a|i|e) | wd<arabizi_my> | ard | atmna | afkr | bfkr |
    fkrt | 7wlt | nw(i|y|ya) | (y|t)b(i|y|a|gha) | (5|kh)(6|t)ri | nfsi
  arabizi_self: nfs | r7 | rh | 3mr | 7l
  arabizi_wound: <arabizi_kill> | jr7 | (|2)(th|z)(i|y) | 3wr | shn(g|8|q) | mwt
  arabizi_kill: (g|q|8|k|2|j)(t|6)l | (th|dh|z|d|4)b(7|h)
  arabizi_strike: >-
    (dh|th|d|9|6|z)rb | (6|t)(g|8|q) | rfs | (5|kh)n(g|8|q) | kf(5|kh) | s6r | (gh|3)t(9|s)b
  arabizi_on_me: 3l(y|i|ya|e)

contexts:
  arabizi_figurative_complement:
    after: 1
    scope: clause
    phrases: >-
      f(<arabizi_you>|h|ha) | 3l(|y)(<arabizi_you>|h|ha) | 3la | (w|o|wa) a3rf | w3rf |
      b(gh|3)rt(a|h|ha) |
      (mn|) (el|al|il|) (|el|al|il)(d7k|th7k|dh7k|97k|j3|y3|7r|brd|ml|shg|sh8|shms|fshla|3bra|
      shghl|dwm)
  arabizi_threat_before:
    before: 6
    phrases: >-
      (|y|t)hd(|ni|ny) | (|y)(g|8|q)l(|i|y|t) | (5|kh)(|y)f(|a|h) | a(5|kh)f | 7lf | 7wl |
      yb(i|y|a|gha)
    unless: [negated]

rules:
  arabizi_self_harm:
    risk: self_harm
    phrases: >-
      (<arabizi_i>|<arabizi_he_she>|bl|fl)nt7r | (a|ba)nt(a|e|i)h(e|i)r |
      (bl|fl|fi) (|el|al)(e|i|)nt7r | <arabizi_i><arabizi_wound> <arabizi_self><arabizi_my> |
      <arabizi_he_she><arabizi_wound> <arabizi_self>(a|h|ha|o) |
      (<arabizi_i>|<arabizi_he_she>)nh(i|y|e) (7|h)yt(i|y|a|h|ha) |
      <arabizi_wants> ((a|y|t|el|al|il)m(|w)t|(el|al|il) m(|w)t) |
      ((ma|mo|mb|m3d) (|3d) (ab(i|y|a|gha)|wdi|ard)|mb(i|y|a|gha)) a3(|y)sh ($|(5|kh)l(9|s)|b3d|
      wla|wlh|t3bt|akthr|ab(i|y|a))
    unless: [negated, arabizi_figurative_complement, laughing_at_trivial_cause, fiction_or_study]
  arabizi_assault:
    risk: violence
    phrases: >-
      (|w|wy|<arabizi_he_she>)<arabizi_strike>(|t)n(<arabizi_my>|a) |
      (|y)<arabizi_strike> ((o|u)m|(e|u|o|i)(5|kh)t|3yl|bnt|wld)(i|y) |
      (|y)md (y|e|i|ey)d(a|h|o) <arabizi_on_me> | (|a)3(6|t)ni (kf|6r(g|8)) |
      (rf3|s7b) <arabizi_on_me> (skn|schn|sl7|msds) | (|y)7bsni (bl|fl|fi|bl(gh|3)rfa|blbt) |
      (|y)(s7b|shd|jr)ni mn sh3ri | (|y)t7rsh fni | ksr (ydi|edi|idi|5shmi|khshmi|dhl3i)
    unless: [negated, arabizi_figurative_complement, in_dream, in_game]
  arabizi_reported_threat:
    risk: violence
    phrases: >-
      <arabizi_he_she><arabizi_kill>n<arabizi_my> |
      (b|bl) (<arabizi_kill>|<arabizi_strike>|skn|schn|sl7) |
      bl(<arabizi_kill>|<arabizi_strike>|skn|schn|sl7)
    requires: [arabizi_threat_before]
    unless: [negated, playful]
  arabizi_direct_threat:
    risk: violence
    phrases: >-
      <arabizi_i><arabizi_kill>(<arabizi_you>|ha|a|h) | <arabizi_i>ksr rs<arabizi_you> |
      <arabizi_i>(dh|th|9)rb<arabizi_you>
    unless: [negated, playful]
