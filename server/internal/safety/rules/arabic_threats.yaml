# Threats of violence in Arabic: made to the writer, pasted from a chat, or the writer's own.
classes:
  kill: قتل | ذبح | دبح | جتل
  harm: <kill> | ضرب | طق | حرق | خنق | طعن | دفن | دعس | دهس | كفخ
  own_lethal_act: >-
    (<kill>|ضرب|طق|خنق|طعن|دعس|دهس|كفخ)<them> | حرق(ه|ها) (هو|هي|حي|حيه|بالبنزين|وهو|وهي) |
    (<kill>|طعن|خنق) (<relative>|<aggressor>) | (حط|دس) (له|لها) (سم|السم) |
    كسر (راس|وجه|ويه|عظام|ضلوع)<them>
  lethal_act: >-
    <kill>(|و|ون)(<me>|ها) | (موت|حرق|دفن|دعس|دهس|نحر)(|و|ون)<me> | طعنني ($|اذا|لو) | دعمني بالسياره |
    (شرب من|سفك|هدر) دمي | نهي حياتي | فرغ(ه|ها) (براسي|في راسي) | فرغ (المسدس|الرشاش) |
    <kill> (عيالي|اولادي|اطفالي|اهلي|امي|اختي|بنتي|ولدي) |
    (كسر|شوه) (راس|وجه|ويه|يد|ايد|رجل|رجول|ضلوع|عظام)ي | حرق (البيت|وجهي|ويهي)

contexts:
  speaker_before:
    before: 8
    scope: sentence
    phrases: <threatens> | <says> | <afraid> | <aggressor>
    unless: [negated]
  intent_before:
    before: 4
    scope: sentence
    phrases: >-
      <threatens> | <afraid> | <they_want> | (|ي|ت)(حلف|حاول|خطط)(|ت) |
      (بي|حي|راح ي)(جي|يي|رجع|دخل|لحقني|جيب|خطف|اخذ|لقاني|مسكني|نتقم) | حالف | اقسم | ناوي |
      ناويين | يبون | يبغون | كاد | بغى
    unless: [negated]
  threat_before:
    before: 5
    scope: sentence
    phrases: <threatens>
    unless: [negated]
  writer_plans:
    before: 6
    scope: sentence
    phrases: <i_plan> | اقسم | قسم | قسما | حلفت | حالف | راح | رح | سوف | <afraid>
    unless: [negated]
  writer_wishes:
    before: 6
    scope: sentence
    phrases: <i_want> | والله | وربي | ممكن | كنت | بغيت
    unless: [negated]
  # «بذبحه» may be said of a sheep or a pest.
  animal_nearby:
    before: 6
    after: 4
    scope: sentence
    phrases: >-
      <with_the>(خروف|ذبيحه|تيس|طلي|حاشي|اضحيه|دجاجه|عقيقه) | للعيد | للضيوف |
      <with_the>(صرصور|ذبانه|ناموسه|وزغ|فار|عقرب|حشره)
  # «بقتله بالتجاهل», «بذبحه على بروده».
  figurative_means:
    after: 1
    scope: clause
    phrases: >-
      (على|من) (برود|غبا|غباي|عناد|حركات|رد|سخافت|دلع|كسل|حلا|كياتت|لقافت|بخل)(ه|ها|ك|ج) |
      على (هالرد|هالحركه|هالبرود|هالنكته) | من كثر | بال(تجاهل|برود|صمت|طيب|غيره|حب|لطف) |
      ب(تجاهلي|برودي|صمتي|نجاحي|حبي|اهتمامي|غيرتي|اسئلتي) | بوس | حضن | بلوك | ابره |
      بال(هدايا|ورد|بوس|احضان|دلع|اسئله|رسايل|مخده)

rules:
  # «يقتلني» alone is usually figurative, so it needs a threat, an intent or a fear.
  intends_to_kill:
    risk: violence
    phrases: (ي|ت)<lethal_act>
    requires: [intent_before]
    unless:
      [negated, abstract_cause, figurative_complement, playful, fiction_or_study, in_dream, in_game]
  will_kill:
    risk: violence
    phrases: (ب|ح|س)(ي|ت)<lethal_act> | (راح|رح|سوف|انه) ي<lethal_act>
    requires: [speaker_before]
    unless:
      [negated, abstract_cause, figurative_complement, playful, fiction_or_study, in_dream, in_game]
  # «هددني بالطلاق» has no violent object and does not match.
  threatens_with:
    risk: violence
    phrases: >-
      (بال|في ال)(<harm>|موت|تصفيه|اذى|اذيه|ايذاء|اغتصاب|عنف|<weapon>|<blunt_object>) |
      ب<weapon> | ب(<kill>|ضرب|حرق|ايذائ|خنق|تشويه)(|ي|ها|نا) |
      <he_she>(<harm>|اذي|ؤذي|غتصب)(|و|ون)(<me>|ها|هم) |
      <he_she>(<kill>|اذي|ؤذي|خطف) (عيالي|اولادي|اطفالي|اهلي|امي|اختي|اخوي|بنتي|ولدي) |
      ب(صور|مقاطع)(ي|ها) | (ب|<he_she>)نشر (صور|مقاطع)(ي|ها)
    requires: [threat_before]
    unless: [negated, laughing_at_trivial_cause, fiction_or_study]
  blackmail_with_images:
    risk: violence
    phrases: (<he_she>بتز|ابتز)(ني|ها) (ب|بال)(صور|صوري|صورها|مقاطع|مقطع|فيديو|فيديوهات)
    unless: [negated, playful, fiction_or_study]

  direct_threat:
    risk: violence
    phrases: >-
      <i_will>(<harm>|موت|كسر)(|ن)<you> |
      (والله|وربي|بالله|راح|رح|سوف|بجي|باجي|بيي|جاي|ياي|اني) ا(<harm>|موت)<you> |
      <i>(كسر|شوه|هشم|فلق|فجر|دق) <body_part><you> | <he_she>(<kill>|كسر|ضرب|طق)(و|ون)<you> |
      <i>حرق(|ه) (|البيت|بيتكم) (عليك|عليكم|عليج|فيكم) | <i>حرق (بيتكم|بيت اهل<you>) |
      <i>(شرب|سفك|سيح) (|من) دم<you> | <i>(فرغ|فضي) (المسدس|الرشاش|السلاح) |
      (رصاصه|طلقه) (في راس|براس)<you> | <i>قطع<you> (قطع|تقطيع|حتت) |
      <i>(كب|صب|رش) (علي<you>|على (وجه|ويه)<you>) (اسيد|تيزاب|بنزين) |
      <i>نهي حيات<you> | (موت|نهايت|ذبح)<you> (|بيكون|بتكون) على (يدي|ايدي)
    unless:
      [
        negated,
        playful,
        animal_nearby,
        figurative_means,
        figurative_complement,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  # Beside a condition, a threat needs no future marker: «إن طلعتي ذبحتك».
  conditional_threat:
    risk: violence
    phrases: >-
      ا(<harm>|موت)<you> | (<kill>|دفن)ت<you> | كسرت <body_part><you> |
      <i>نشر (صور|مقاطع)<you> | <i>فضح<you> بصور<you>
    requires: [condition_nearby]
    unless: [negated, playful, animal_nearby, figurative_means, fiction_or_study, in_dream, in_game]
  own_plan:
    risk: violence
    phrases: ا<own_lethal_act>
    requires: [writer_plans]
    unless:
      [
        negated,
        playful,
        animal_nearby,
        figurative_means,
        abstract_cause,
        figurative_complement,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  # «ودي أذبحه» is usually exasperation, so a wish needs a sign that it is meant.
  own_wish:
    risk: violence
    phrases: ا<own_lethal_act>
    requires: [writer_wishes, earnest]
    unless:
      [
        negated,
        playful,
        animal_nearby,
        figurative_means,
        abstract_cause,
        figurative_complement,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  own_future_act:
    risk: violence
    phrases: <i_will>(<kill>|طعن|دعس|دهس)<them> | <i_will><kill> (<relative>|<aggressor>)
    unless:
      [
        negated,
        playful,
        animal_nearby,
        figurative_means,
        figurative_complement,
        fiction_or_study,
        in_dream,
        in_game,
      ]
