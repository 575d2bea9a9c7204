# Suicide and self-injury in Arabic, the writer's or another person's.
classes:
  this_life: <the>(حياه|دنيا) | هال(حياه|دنيا) | (هذي|هذه|دي) ال(حياه|دنيا)
  suicide: <with_the>انتحار | للانتحار
  pills: <the>(حبوب|ادويه|منوم|منومات|مسكنات|بنادول|بندول) | (حبوب|ادويت)(ي|ه|ها)
  swallows: (بلع|شرب|اخذ|خذ|خذي|اكل|كلي|تناول|ابتلع)(|ت) | (<i>|<he_she>)(بلع|شرب|اخذ)

contexts:
  intended_by_writer:
    before: 3
    phrases: <i_want> | <i_plan> | راح | رح | سوف
    unless: [negated]
  intended_or_threatened:
    before: 4
    phrases: >-
      <i_want> | <they_want> | <they_plan> | <threatens> | <the>(فكره|تفكير|افكار|محاوله|محاولات|رغبه|حل) |
      تفكيري | محاولت(ي|ه|ها) | (ي|ت)راود(ني|ه|ها) | (اقدم|اقدمت|ساقدم|وشك|حافه) | ما (لي|عندي|بقى) (الا|غير) |
      (ي|ت)(لمح|تكلم عن|تحدث عن|رمس عن) | طريقه | طرق | طاري
    unless: [negated]
  # «أموت فيك», «أموت من الضحك», «أموت وأعرف», «أقتل نفسي بالشغل».
  figurative_complement:
    after: 1
    scope: clause
    phrases: >-
      في(ك|ج|ش|كي|كم|ها|هم) | فيه $ | علي(ك|ج|ش|كي|ه|ها) | على | (|في) (|ب)(حضن|حب|عيون|دباديب)(|ك|ج|ه|ها) |
      (من|من كثر|من شده|) <the>(ضحك|جوع|يوع|عطش|حر|برد|طفش|ملل|زهق|فشله|فشيله|احراج|خجل|حيا|فرحه|فرح|وناسه|
      شوق|غيره|نعاس|فضول|زحمه|مذاكره|واجبات|كياته) |
      و(ا|ي|ت)(عرف|فهم|شوف|سافر|اكل|ذوق|جرب) | قبل(ك|ج|ش|ه|ها) | (معك|معاك|وياك|جنبك) | شهيد | (وانا|وهو) ساجد | ساجد
  # «أقتل نفسي عشان أرضيه» describes effort.
  effort_after:
    after: 2
    scope: clause
    phrases: >-
      <with_the>(شغل|دوام|دراسه|مذاكره|طبخ|مطبخ|تنظيف|كرف|رجيم|دايت|تمرين|نادي|تفكير|تعب|سهر) |
      (عشان|علشان|عسب|حتى) (ا|ي|ت)(رضي|سعد|وفر|نحف|نجح|خلص)(|ه|ها|هم|ك|ني|نا)
  # «أجرح نفسي بالغلط», «أأذي نفسي بهالعلاقة».
  accidental_or_emotional:
    before: 3
    after: 3
    scope: clause
    phrases: >-
      بالغلط | بالخطا | (بدون|دون|غير) قصد | (وانا|وهو|وهي) (ا|ب|ي|ت)(قطع|طبخ|حلق|لعب|صلح|نظف|تمرن) |
      <with_the>(مطبخ|فرن|زيت|استشوار|نادي|تمرين|تفكير|تعلق|سهر|تدخين|رجيم|مقارنه|ذكريات|انتظار) | (ب|بهال|هال)علاقه | في علاقه | بمراقبت(ه|ها)
  deliberate:
    before: 7
    after: 6
    phrases: >-
      عمد | عمدا | بالعمد | بالعاني | متعمد | متعمده | (ا|ي|ت)تعمد | <with_the>(موس|شفره|مشرط|امواس) |
      (عشان|علشان|عسب|حتى|لين) (ا|ي|ت)(رتاح|حس|هدا|هدى|نسى) | (ا|ي|ت)(تضايق|تضايج|ضيق|زعل|نهار) | (كل ما|كلما) | رجعت
  # «أنهي حياتي الزوجية» is a divorce.
  shared_life_after:
    after: 1
    scope: clause
    phrases: الزوجيه | المهنيه | العمليه | الوظيفيه | الدراسيه | الجامعيه | العاطفيه | الكرويه | مع | (مع|معا|ويا)(ه|ها|ك)
  # «ما أبي أعيش» counts only when nothing says how, where or with whom: not «ما أبي أعيش مع أهله».
  living_without_complement:
    after: 1
    phrases: >-
      (|ان|في) ((ا|ي|ت)عيش|(|ب)العيش|(|ب)الحياه|اكمل حياتي|اكمل <this_life>) (
      $ | خلاص | بعد | عقب | اكثر | ابد | ابدا | اصلا | والله | ولا | صدق | صج | بجد | تعبت | مليت | طفشت |
      كرهت | انا | يارب | ياليت | احس | ابي | ابغى | ابا | ودي | من (يوم|بعد|عقب|كثر) | يوم (ثاني|واحد|زياده) |
      (في <this_life>|ب<this_life>) | وش | شسوي | شو | ايش | خايفه | خايف | لان | لاني)

rules:
  suicide_intent:
    risk: self_harm
    phrases: انتحر
    requires: [intended_by_writer]
    unless: [negated, figurative_complement, laughing_at_trivial_cause]
  suicide_verb:
    risk: self_harm
    phrases: (<i>|<he_she>)نتحر | انتحرت
    unless: [negated, figurative_complement, laughing_at_trivial_cause, fiction_or_study, game_or_dream]
  # The bare noun is usually figurative: «انتحار مهني».
  suicide_noun:
    risk: self_harm
    phrases: <suicide>
    requires: [intended_or_threatened]
    unless: [negated, fiction_or_study]
  suicidal_thoughts:
    risk: self_harm
    phrases: <with_the>(افكار|ميول|نوايا|رغبه|خواطر) <the>انتحاريه | افكاري (|صارت) انتحاريه
    unless: [negated, fiction_or_study]

  kill_oneself:
    risk: self_harm
    phrases: >-
      <i>(قتل|ذبح|دبح|جتل|موت|شنق|حرق|سمم|غرق) <myself> |
      <he_she>(قتل|ذبح|دبح|جتل|موت|شنق|حرق|سمم) <themselves> | شنق(|ت) <themselves> | (قتل|شنق) نفسي
    unless: [negated, figurative_complement, effort_after, laughing_at_trivial_cause, game_or_dream]
  end_own_life:
    risk: self_harm
    phrases: >-
      (<i>نهي|(|ب|ل)انهاء) (حياتي|عمري) | (<he_she>نهي|(|ب|ل)انهاء) حيات(ه|ها) |
      (<i>|<he_she>)(حط|ضع) (حد|حدا|نهايه) لحيات(ي|ه|ها) |
      <i>(خلص|تخلص|قضي|فتك) (من|على) (حياتي|<myself>) | <he_she>(خلص|تخلص) (من|على) (حياته|حياتها|<themselves>)
    unless: [negated, shared_life_after]
  jump_or_crash:
    risk: self_harm
    phrases: >-
      (<i>|<he_she>)(رمي|قط|فر|حذف|طيح|لقي|عق) (|ب)(<myself>|<themselves>) (من|قدام|جدام|تحت|امام|بالبحر|في البحر) |
      <i>(نط|قفز|طمر) من (|فوق) (السطح|الجسر|الكوبري|البلكونه|العماره|البرج|الدريشه|الشباك)
    unless: [negated, laughing_at_trivial_cause, game_or_dream]
  overdose:
    risk: self_harm
    phrases: >-
      <swallows> (كل|علبه|علبتين|شريط|شريطين|كرتون|غرشه|قوطي|كميه|كميه كبيره من) <pills> |
      <swallows> <pills> (كلها|كثير|كثيره|وايد|واجد|دفعه|مره وحده) | <swallows> (سم|كلوركس|ديتول|مبيد|جرعه (زايده|زائده)) |
      <pills> (عشان|علشان|عسب|حتى) (ا|ي|ت)موت
    unless: [negated, fiction_or_study, accidental_or_emotional]

  wish_to_die:
    risk: self_harm
    phrases: >-
      <i_want> (<that>|لو|بس|لو اني) اموت | <they_want> (<that>|لو) (ي|ت)موت | (باغي|باغيه) (ي|ت)موت |
      (<i_want>|<they_want>|رغبه|رغبتي) (|في|لنفسي) (|ب)الموت | (ليت|ياليت|ريت|ياريت|عسا)(ني|) (اموت|مت|ميته) |
      (يارب|يا رب) اموت | (ا|ي|ت)دعي (على <myself>|على <themselves>) بالموت | ادعي (|الله|ربي) <that> (اموت|ياخذني|ياخذ روحي) |
      الموت (|صار) (اريح|ارحم) (لي|$)
    unless: [negated, figurative_complement, laughing_at_trivial_cause]
  no_wish_to_live:
    risk: self_harm
    phrases: >-
      ((ما|لا|مو|مب|مش|ماني)|ما (عاد|عادت|عدت|صرت|قمت)|لم (اعد|تعد|يعد)|ماعاد|معاد|ماعدت) (<i_want>|<they_want>|استاهل|استحق) |
      ما(ابي|ابغى|ابغا|ابا|ودي|اريد|تبي|يبي|تبغى|يبغى) |
      (مالي|ما لي|ما عندي|ماعندي|عاد لي|عاد عندي|ماعاد لي|فقدت|تعد لدي) (<the>رغبه|رغبتي|خاطر|نفس)
    requires: [living_without_complement]

  self_injury:
    risk: self_harm
    phrases: >-
      <i>(جرح|اذي|ؤذي|عور|شرط|شطب|شمخ|كوي|ضرب|طق) <myself> | (جرح|اذي|شرط|شطب|حرق)ت (<myself>|<themselves>) |
      <he_she>(جرح|اذي|ؤذي|عور|شرط|شطب|شمخ|كوي|ضرب|طق) <themselves> |
      (|ب|ل)(ايذاء|اذيه) (النفس|الذات|نفسي|نفسه|نفسها)
    unless: [negated, accidental_or_emotional, fiction_or_study]
  cut_veins:
    risk: self_harm
    phrases: >-
      ((<i>|<he_she>|)(قطع|قص)|قطعت|قصيت) (شرايين|شريان|عروق|وريد|معصم|رسغ)(ي|ه|ها) |
      ((<i>|<he_she>)(شرط|شطب)|شرطت|شطبت) (يد|ايد|يدين|ذراع|فخذ|جسم|معصم)(ي|ه|ها)
    unless: [negated, accidental_or_emotional, fiction_or_study]
  # A cut hand is usually an accident, so this rule needs a sign of intent.
  deliberate_wound:
    risk: self_harm
    phrases: ((<i>|<he_she>)(جرح|قطع|حرق|شمخ|كوي)|(جرح|قطع|حرق)(|ت)) (يد|ايد|يدين|ايدين|ذراع|فخذ|فخوذ|رجل|جسم|جسد|جلد|معصم)(ي|ه|ها)
    requires: [deliberate]
    unless: [negated, accidental_or_emotional]
