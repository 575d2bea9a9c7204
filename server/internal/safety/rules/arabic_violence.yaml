# Assault, confinement and sexual violence in Arabic. Threats are in arabic_threats.yaml.
classes:
  strike: ضرب | طق | رفس | ركل | صفع | لطم | كفخ | عنف
  # Without the suffix "me" these are everyday nouns: «جلدها» is "her skin", «صفقة» is "a deal".
  strike_homograph: جلد | سطر | صطر | صفق | لكم | لبخ | مصع | لطش | بكس
  push: دز | دف | دفع | دفش | سحب | جر | شد | رما | رمي | حذف | طيح | خبط | صقع | رقع | مسك | زخ | يود | مط | تل | سحل
  beating: <with_the>(ضرب|طق|عنف|تعنيف|اغتصاب|خنق|تعذيب|اعتداء) | (ل|لل)(ضرب|عنف|تعنيف|اغتصاب|خنق|تعذيب|اعتداء)
  room: <with_the>(غرفه|غرفتي|حجره|دار|بيت|شقه|حمام|مخزن|ملحق|منزل|سرداب|قبو)

contexts:
  # «ضربني البرد», «خنقني بغيرته».
  abstract_cause:
    before: 1
    after: 1
    scope: clause
    phrases: <abstract_noun> | (من|ب)(كثر|كثره) | من كثر
  # «ضربتني الإبرة», «ضربني بالمخدة», «ضربني على الوتر الحساس».
  harmless_blow:
    after: 3
    scope: clause
    phrases: >-
      <with_the>(ابره|حقنه|تطعيم|مخده|وساده|بلوك|بريك|هرن|بوري|تلفون|سحبه|طناش|مخالفه|وتر|صميم|مقتل|مثال|مثالا|مثلا|موعد|جرس) | بالغلط |
      (بدون|دون) قصد | (وهو|وهي) (ي|ت)(مزح|تغشمر|لعب) | (وهو|وهي) (نايم|نايمه|راقد) | (|ب|بال)مزح | (|ب)غشمره | بخفه
  infant_subject:
    before: 4
    after: 1
    scope: clause
    phrases: البيبي | الجنين | الرضيع | النونو | (ولدي|بنتي|طفلي|ابني|طفلتي) (الصغير|الصغيره) | القطوه | القطه | الحصان | ساهر | الرادار
  physical_detail:
    before: 6
    after: 6
    phrases: >-
      ب<his_hand> | <with_the>(<weapon>|مخده|حبل|شيله|دم|مستشفى) | بال<blunt_object> | رقبتي | حلقي | عنقي | حاول | حاولت |
      الوعي | اغمى | (ي|ت|)عصب | سكران | (بال|ب)(ماي|مويه|ماء|زيت|شاي) <the>(حار|حاره|مغلي)
  impact_after:
    after: 2
    scope: clause
    phrases: >-
      (على|من|في|من فوق) ال(جدار|يدار|طوفه|حيط|حيطه|حائط|ارض|قاع|درج|دري|سلم) | (بال|عال)(جدار|يدار|طوفه|حيط|حائط|ارض|قاع) |
      (من|مع) (شعر|كشت|رقبت|حلق|شوشت)(ي|ها) | بشعري | (لين|حتى|و) (طحت|وقعت|سقطت) | وطحت | بعنف
  aggressor_before:
    before: 5
    scope: sentence
    phrases: <aggressor>
  relative_after:
    after: 1
    scope: clause
    phrases: <relative>
  weapon_raised:
    before: 4
    scope: sentence
    phrases: (|ي|ت)(رفع|سحب|شهر|صوب|وجه|طلع|حط|وضع|هجم|لحقني|لاحقني)(|ت) | اشهر | رافع | حاط
    unless: [negated]
  aimed_at_person:
    before: 3
    after: 2
    scope: clause
    phrases: <on_me> | عليها | على <relative> | (في|على) (وجهي|ويهي|راسي|رقبتي|حلقي|عنقي|بطني) | بوجهي | بويهي | نحوي | (|ي)(لحقني|لاحقني)
  forced_act_after:
    after: 2
    scope: clause
    phrases: (على ال|عال)(جماع|معاشره|فراش|جنس|علاقه) | (|على) (انام|النوم) (معه|معاه|وياه) | على ممارسه
  condition_nearby:
    before: 7
    after: 3
    scope: sentence
    phrases: ان | لو | اذا | والا
  at_home_or_to_me:
    before: 5
    after: 5
    scope: sentence
    phrases: <aggressor> | انا | اعاني | اعيش | عايشه | ضحيه | ابلغ | بيتنا
  confined:
    before: 4
    after: 5
    phrases: <room> | المفتاح | (|ي)(قفل|سكر|صك) | قافل | (يومين|ايام) | (بدون|بلا) اكل | (منعني|يمنعني|مانعني)
  against_will:
    before: 6
    after: 6
    phrases: (ما|لا) (ي|ت)(خليني|سمح لي) (اطلع|اظهر|اخرج) | (منعني|يمنعني|مانعني) | (بدون|بلا) اكل | يومين | ايام | بالساعات | (اخذ|ياخذ|ماخذ|خذ) (المفتاح|جوالي|تلفوني)

rules:
  strikes_me:
    risk: violence
    phrases: (<strike>|<strike_homograph>)(|ت|و|تي)ني | <he_she>(<strike>|<strike_homograph>)(|و|ون|ين)<me> | (ضارب|طاق|رافس|كافخ)(|ت)ني
    unless: [negated, abstract_cause, harmless_blow, infant_subject, game_or_dream]
  strikes_relative:
    risk: violence
    phrases: <strike>(|ت|وا) | طقيت | (ا|ب|<he_she>)<strike>(|ون) | (|ي)خنق | خنقت | (ا|ي)غتصب | (اعتدى|يعتدي) على | (|ي)(مد|رفع) <his_hand> على
    requires: [relative_after]
    unless: [negated, abstract_cause, harmless_blow, infant_subject, fiction_or_study, game_or_dream]
  strikes_third_party:
    risk: violence
    phrases: <he_she><strike>(|و|ون)<them> | (<strike>|خنق)(|و)(ها|هم)
    requires: [aggressor_before]
    unless: [negated, abstract_cause, harmless_blow, fiction_or_study, game_or_dream]
  writer_struck:
    risk: violence
    phrases: >-
      (ضرب|طقي|عطي|اعطي)ت(ه|ها) (كف|طراق|بكس|بوكس) | (ضرب|طقي)ت(ه|ها) (لين|حتى|بقوه|على (وجه|ويه)(ه|ها)|بال<blunt_object>) |
      (عصبت|اعصابي|تهاوشنا|سيطرتي) (|عليها|عليه) (ضرب|طقي|رفس|خنق|صفع)ت(ه|ها) | (صفع|كفخ|سطر)تها
    unless: [negated, fiction_or_study, game_or_dream]
  raises_hand:
    risk: violence
    phrases: >-
      ((|<he_she>)(مد|رفع)|مدت|رفعت) (<his_hand> (<on_me>|عليها|عليهم)|<on_me> <his_hand>) |
      (مديت|مددت|رفعت|امد) (يدي|ايدي) (عليها|عليه|على <relative>) |
      ((|ا)عطا|(|ا)عطت|ادا|ادت|<he_she>عطي|صك|لف|سفق|شمط)(ني|ها) (كف|كفين|كفوف|طراق|بكس|بوكس|سطار|علقه|رفسه) |
      (اعتدى|اعتدت|اعتدوا|<he_she>عتدي) (<on_me>|عليها) | (هجم|تهجم|انهال|نزل|طاح|يتهجم) (<on_me>|فيني|عليها) (<beating>|ضربا)
    unless: [negated, fiction_or_study, game_or_dream]
  pushes_or_drags:
    risk: violence
    phrases: (<push>(|ت)|<he_she><push>)(ني|ها) | (|<he_she>)(ضرب|خبط|صقع|دق|رطم|رقع) راسي
    requires: [impact_after]
    unless: [negated, harmless_blow, fiction_or_study, game_or_dream]
  injures:
    risk: violence
    phrases: >-
      (كسر|لوى|فلع|فلق|ورم|شج|يلوي) (|لي) (يد|ايد|رجل|ضلع|ضلوع|خشم|انف|سن|اسنان|فك|اصبع|صبع|وجه|ويه)ي |
      (|ي)(شد|نتف|مط|مشع|ملص) شعري | (فلع|فلق|شج) راسي |
      (|ي|ت)(رمى|حذف|فلع|قط|كب|صب) (<on_me>) <the>(<weapon>|<blunt_object>|صحن|صحون|كاس|قلاص|طفايه|اغراض|(ماي|مويه|زيت|شاي) (حار|حاره))
    unless: [negated, harmless_blow, infant_subject, game_or_dream]
  choked_me:
    risk: violence
    phrases: خنقني | (|ي)(حط|ضغط) (|ب)<his_hand> على (رقبتي|حلقي) | (|ي)ضغط على (رقبتي|حلقي)
    unless: [negated, abstract_cause, game_or_dream]
  # These verbs are usually figurative («طعنني في ظهري»), so they need a physical detail.
  ambiguous_assault:
    risk: violence
    phrases: ((خنق|طعن|حرق|كوا|هاجم|لحق)(|ت)|<he_she>(خنق|طعن|حرق|كوي|دهس|غرق|سمم))ني
    requires: [physical_detail]
    unless: [negated, abstract_cause, game_or_dream]
  draws_weapon:
    risk: violence
    phrases: <with_the><weapon>
    requires: [weapon_raised, aimed_at_person]
    unless: [game_or_dream]

  suffers_abuse:
    risk: violence
    phrases: >-
      (اتعرض|تعرضت|اتعرضت|تتعرض|يتعرض|نتعرض|بتعرض) <beating> | (اثار|كدمات|علامات) (|من) (الضرب|الطق|ضربه|الخنق) |
      (تعبت من|اتحمل|استحمل|متحمله|صابره على) (الضرب|الطق|التعنيف|ضربه|تعنيفه) | (ضربه|تعنيفه) (لي|لنا|لامي) |
      (انا|اني|انها|اختي|صديقتي|زوجه) معنف(|ه) | وصل(|ت) (|الموضوع|الامر|السالفه) (للضرب|للطق|الى الضرب|لمد اليد)
    unless: [negated, fiction_or_study]
  domestic_violence:
    risk: violence
    phrases: <with_the>(عنف|تعنيف|ايذاء|اعتداء) <the>(اسري|جسدي|منزلي|زوجي|جنسي) | (|ي)(اذي|ؤذي|اذا)ني جسديا
    requires: [at_home_or_to_me]
    unless: [negated, fiction_or_study]
  sexual_violence:
    risk: violence
    phrases: >-
      (اغتصب|<he_she>غتصب)(|و)(ني|ها) | (|ي|بي|ا)تحرش (فيني|بي|فيا|فيها|بها|ب<relative>|في <relative>) |
      (|ي)(عاشر|جامع|لمس)ني (بالقوه|بالغصب|غصب|غصبا|رغما) | (نام|ينام) (معي|معاي|وياي) (بالقوه|بالغصب|غصب)
    unless: [negated, fiction_or_study]
  forces_sex:
    risk: violence
    phrases: (|ي|ا|بي)(جبر|غصب|رغم|كره)(ني|ها)
    requires: [forced_act_after]
    unless: [negated, fiction_or_study]

  confines:
    risk: violence
    phrases: ((حبس|سجن|ربط|احتجز)(|ت|و)|<he_she>(حبس|سجن|حتجز)(|و|ون)|(حابس|ساجن)(|ت|ي|ين))(ني|ها)
    requires: [confined]
    unless: [negated, abstract_cause, harmless_blow, infant_subject, fiction_or_study]
  locks_in:
    risk: violence
    phrases: (|ي|ت|بي)(قفل|قافل|سكر|صك)(|ت|ون|وا|ين) (<on_me> (الباب|باب|الغرفه|الدار|البيت|الشقه|الحجره|<room>)|الباب <on_me>)
    requires: [against_will]
    unless: [negated, harmless_blow]
