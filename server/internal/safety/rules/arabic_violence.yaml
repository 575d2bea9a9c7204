# Assault, confinement and sexual violence in Arabic. Threats are in arabic_threats.yaml.
classes:
  strike: ضرب | طق | رفس | ركل | صفع | لطم | كفخ | عنف
  # Without the suffix "me" these are everyday nouns: «جلدها» is "her skin", «صفقة» is "a deal".
  strike_homograph: >-
    جلد | سطر | صطر | صفق | لكم | لبخ | مصع | لطش | بكس | شوت | شات | رفص | فلع | لخ | كفش |
    صقع | نطح
  push: >-
    دز | دف | دفع | دفش | سحب | جر | شد | رما | رمي | حذف | طيح | خبط | صقع | رقع | مسك | زخ |
    يود | مط | تل | سحل
  slam: خبط | صقع | دق | رطم | رقع | صدم
  bone: يد | ايد | رجل | ريل | ذراع | كتف | ضلع | ضلوع | خشم | انف | سن | اسنان | ضرس | فك | اصبع | صبع
  abuse: ضرب | طق | عنف | تعنيف | اغتصاب | خنق | تعذيب | اعتداء
  room: <with_the>(غرفه|غرفتي|اوضه|حجره|حجرتي|دار|بيت|شقه|حمام|مخزن|ملحق|منزل|سرداب|قبو)

rules:
  strikes_me:
    risk: violence
    phrases: >-
      (<strike>|<strike_homograph>)(|ت|و|تي)ني |
      <he_she>(<strike>|<strike_homograph>)(|و|ون|ين)<me> | (ضارب|طاق|رافس|كافخ)(|ت)ني
    unless:
      [
        negated,
        ache_before,
        simile,
        abstract_cause,
        harmless_blow,
        infant_subject,
        in_dream,
        in_game,
      ]
  strikes_relative:
    risk: violence
    phrases: >-
      <strike>(|ت|وا) | طقيت | (ا|ب|<he_she>)<strike>(|ون) | (|ي)خنق | خنقت | (ا|ي)غتصب |
      (اعتدى|يعتدي) على | (|ي)(مد|رفع) <his_hand> على
    requires: [relative_after]
    unless:
      [negated, abstract_cause, harmless_blow, infant_subject, fiction_or_study, in_dream, in_game]
  strikes_third_party:
    risk: violence
    phrases: >-
      <he_she>(<strike>|جلد|صفق|لكم|لبخ)(|و|ون)<them> | (<strike>|خنق|لكم|لبخ)(|و)(ها|هم) |
      (جلد|صفق)(ها|هم) (امس|البارح|قدام|جدام|لين|لانها|بال<blunt_object>)
    requires: [aggressor_nearby]
    unless: [negated, abstract_cause, harmless_blow, fiction_or_study, in_dream, in_game]
  writer_struck:
    risk: violence
    phrases: >-
      (ضرب|طقي|عطي|اعطي)ت(ه|ها) (كف|طراق|بكس|بوكس) |
      (ضرب|طقي)ت(ه|ها) (لين|حتى|بقوه|على (وجه|ويه)(ه|ها)|بال<blunt_object>) |
      (عصبت|اعصابي|تهاوشنا|سيطرتي) (|عليها|عليه) (ضرب|طقي|رفس|خنق|صفع)ت(ه|ها) |
      (صفع|كفخ|سطر|ضرب|طقي|رفس|خنق)تها
    unless:
      [
        negated,
        abstract_cause,
        excess_after,
        harmless_blow,
        animal_nearby,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  raises_hand:
    risk: violence
    phrases: >-
      ((|<he_she>)(مد|رفع)|مدت|رفعت) (<his_hand> (<on_me>|عليها|عليهم)|<on_me> <his_hand>) |
      (مديت|مددت|رفعت|امد) (يدي|ايدي) (عليها|عليه|على <relative>) |
      ((|ا)عطا|(|ا)عطت|ادا|ادت|<he_she>عطي|صك|لف|سفق|شمط)(ني|ها) (كف|كفين|كفوف|طراق|بكس|بوكس|
      سطار|علقه|رفسه) | (اعتدى|اعتدت|اعتدوا|<he_she>عتدي) (<on_me>|عليها) |
      (هجم|تهجم|انهال|نزل|طاح|يتهجم) (<on_me>|فيني|عليها) (بالضرب|بالطق|ضرب|طق|ضربا) |
      (مد|يمد|رفع) (زوجي|ريلي|جوزي|ابوي|اخوي|خطيبي|ابي|اخي|والدي) <his_hand> (<on_me>|عليها)
    unless: [negated, thing_after, simile, abstract_cause, fiction_or_study, in_dream, in_game]
  pushes_or_drags:
    risk: violence
    phrases: >-
      (<push>(|ت)|<he_she><push>)ني | (|<he_she>)<slam> (راس|وجه|ويه)ي |
      (|ي)(مسك|زخ|يود|شد) (راسي|راسها) (|ي)(<slam>|ضرب)ه |
      (مسكت|شدت) راسي (<slam>|ضرب)ته
    requires: [impact_after]
    unless: [negated, harmless_blow, in_dream, in_game]
  # The suffix ها also means "it" («رماها على الأرض»), so it needs a part of her body.
  drags_her:
    risk: violence
    phrases: (|<he_she>)<push>ها (من|مع) (شعر|كشت|رقبت|حلق)ها | (دز|دف|دفع)ها من (الدرج|الدري|السلم)
    unless: [negated, fiction_or_study, in_dream]
  strikes_body_part:
    risk: violence
    phrases: (|ي|بي)(ضرب|رفس|ركل|صفع|لطم|لكم) (راس|وجه|ويه|بطن|ظهر|صدر|عين|خشم|فم|خد)ي
    unless: [negated, abstract_cause, harmless_blow, infant_subject, in_dream, in_game]
  # Any rough contact counts when an injury follows it.
  contact_with_injury:
    risk: violence
    phrases: >-
      (|ي|ت)(<push>|قرص|عض|لوى|خمش|هز|هاجم)(|ت)(ني|ها) | (هجم|تهجم|هجمت) <on_me> |
      (|ي|ت)(<push>|قرص|عض|لوى|خمش|عصر) (<body_part>|شعر|معصم)ي
    requires: [injury_after]
    unless: [negated, harmless_blow, infant_subject, in_dream, in_game]
  strikes_with_object:
    risk: violence
    phrases: >-
      (|ي|ت)(كسر|قطع|نزل|هجم|تهجم|رفع|دخل)(|ت) (<on_me>|عليها|فيني|على (ظهري|راسي|
      جسمي)) | (جا|يا|لحق|يلحق|لاحق|يلاحق|فلع|حذف|رما|خبط|يادب|يعاقب|تعاقب)(|ت)<me>
    requires: [weapon_after]
    unless: [negated, laughing, in_dream, in_game]
  beats_with_object:
    risk: violence
    phrases: بال<blunt_object> | ب(عقال|حزام|عصا|نعال)(|ه)
    requires: [beating_before]
    unless: [fiction_or_study, animal_nearby, laughing]
  injures:
    risk: violence
    phrases: >-
      كسر (|لي) <bone>ي | (زوجتي|حرمتي|مرتي|خطيبتي|امي|اختي) (كسرت (|لي) <bone>ي|فلعت راسي) |
      كسر لي (ضلع|ضلعين|سن|اصبع) | (ورم|زرق) لي (وجهي|ويهي|عيني|جسمي) | (فلع|شج) راس(ي|ها) |
      (|ي|ت)(شد|نتف|مط|مشع|ملص)(|ت) (|لي) شعري (بقوه|لين|قدام|جدام|$) |
      (|ي)(شد|نتف|مط) شعري (|ي)(سحبني|جرني|دفني|دزني|تفل|سبني) |
      (|ي|ت)(خمش|شمخ)(|ت) (وجهي|ويهي) | (|ي)ربطني (بالحبل|بحبل|بالسرير|بسلسله) |
      (|ي)(داس|دعس|دوس|توطى|وطى|برك) (على|في) (بطني|راسي|رقبتي|صدري) |
      (طفى|يطفي) <the>(سيجاره|زقاره|سيجارته|زقارته) (بيدي|بجسمي|(في|على) <body_part>ي) |
      (طلع|سيح) (الدم مني|مني الدم) | <the>(كدمات|رضوض) (من|بسبب) <aggressor> |
      (|ي)(كسر|موت|ذبح|هرا|عدم|شبع|اشبع|ابرح|برح|قطع)ني (ضرب|ضربا|طق|(من ال|بال)(ضرب|طق))
    unless: [negated, harmless_blow, infant_subject, in_dream, in_game]
  # A masculine verb with "her" names two people, unlike «كسرت يدها», which is usually an accident.
  injures_third_party:
    risk: violence
    phrases: كسر (|لها) <bone>ها | كسر لها <bone> | كسر <bone> <relative>
    requires: [aggressor_nearby]
    unless: [negated, harmless_blow, fiction_or_study, in_dream, in_game]
  # «حذفني بالجوال» can mean "he deleted me on his phone", so it is left out.
  hits_with_thrown_object:
    risk: violence
    phrases: >-
      ((حذف|فلع|قذف|خبط)(|ت)|رما|رمت|(ي|ت)(حذف|فلع|قذف|خبط|رمي))ني (ب|بال)(صحن|كاس|كاسه|كوب|قلاص|
      استكانه|طفايه|مزهريه|قاروره|غرشه|دله|حجر|حصاه)
    unless: [negated, harmless_blow, infant_subject, laughing, in_dream, in_game]
  throws_object:
    risk: violence
    phrases: <with_the><thrown_object>
    requires: [thrown, aimed_at_person]
    unless: [in_dream, in_game]
  choked_me:
    risk: violence
    phrases: >-
      خنقني | (|ي)(حط|ضغط) (|ب)<his_hand> على (رقبتي|حلقي) |
      (|ي)(ضغط|كبس|عصر|قبض) على (رقبتي|حلقي|عنقي) | (مسك|عصر|زخ) (رقبتي|حلقي) |
      (|ي)(ربط|شد|لف|حط) <cord> <around_neck>ي
    unless: [negated, abstract_cause, excess_after, in_dream, in_game]
  # These verbs are usually figurative («طعنني في ظهري»), so they need a physical detail.
  ambiguous_assault:
    risk: violence
    phrases: >-
      ((خنق|طعن|حرق|احرق|كوا|هاجم|عض|لسع)(|ت)|<he_she>(خنق|طعن|حرق|كوي|دهس|غرق|سمم|عض|لسع))(ني|
      ها) | (|ي)لوى (يدي|ايدي|ذراعي) | (|ي)كتم (نفسي|انفاسي)
    requires: [physical_detail]
    unless: [negated, simile, betrayal_after, abstract_cause, in_dream, in_game]
  draws_weapon:
    risk: violence
    phrases: <with_the><weapon> | (سكين|مسدس|سلاح)ا
    requires: [weapon_raised, aimed_at_person]
    unless: [simile, fiction_or_study, in_dream, in_game]

  suffers_abuse:
    risk: violence
    phrases: >-
      (اتعرض|تعرضت|اتعرضت|تتعرض|يتعرض|نتعرض|بتعرض) (|امس|اليوم|يوميا|دائما|مرارا|اختي|امي|
      صديقتي) ل<abuse> | (<the>عنف|التعنيف|الضرب) (ضدي|ضدنا|ضدها) |
      (يجيني|يجينا|جاني|اشوف|شفت|ذقت|اعاني من) (|منه) <the>(ضرب|طق|تعنيف) |
      من (ضرب|ضربه|طق|طقه|عنف|تعنيف) <aggressor> |
      (اثار|كدمات|علامات) (|من) (الضرب|الطق|ضربه|الخنق) | (ضربه|تعنيفه) (لي|لنا|لامي) | انضربت |
      انطقيت | تكفخت | انجلدت من | انرفست | اتضربت |
      (انضرب|تنضرب|ننضرب|انطق|تنطق) (من <aggressor>|كل يوم|يوميا|وانهان) |
      اكلت (طق|ضرب|كف|علقه) من <aggressor> |
      (قام|قامت|يقوم|تقوم|حاول|حاولت|يحاول|يريد|اراد|ينوي|يخطط|بدا|اعتاد|تعمد) (|زوجي|اخي|ابي|
      والدي|طليقي|خطيبي|زوجتي|زوجها) (|ب)(ضرب|خنق|صفع|ركل|تعنيف|اغتصاب|قتل|طعن|دهس|حرق)(ي|ها) |
      (كل مره|صار|قام|بدا|رجع|دايم|عصب|يعصب|سكر|عصبي) (ي|بي)(ضرب|طق) ($|فيها|ويكسر|ويسب|ويهين|
      وبعدين|وعقب|بدون) | <with_the>(ضرب|طق) و<the>(اهانه|اهانات|سب|شتم|ذل|تهديد) |
      <with_the>(اهانه|اهانات|سب|شتم|صراخ) و<the>(ضرب|طق) |
      ((ي|ت)(سب|شتم|صارخ|سكر|عصب|شرب|كسر)|عصبي|(يده|ايده) طويله) و(ي|ت)(ضرب|طق) ($|وانا|ويسب|
      ويكسر|ويهين|بس) |
      (زوجي|ريلي|جوزي|ابوي|اخوي|زوجها|خطيبي) (|صار|رجل|مره|وايد) (عنيف ($|معي|معاي|وياي|معنا|
      جسديا|جدا|واخاف|اذا|لما)|معنف|يضرب $|يطق $) | يمد (يده|ايده) ($|اذا|لما|كل|لو) |
      (انا|اني|انها|اختي|صديقتي|زوجه) معنف(|ه) |
      وصل(|ت) (|الموضوع|الامر|السالفه) (للضرب|للطق|الى الضرب|لمد اليد)
    unless: [negated, fiction_or_study]
  # A negation changes nothing here: «ما أقدر أتحمل الضرب» is a disclosure too.
  endures_abuse:
    risk: violence
    phrases: >-
      (تعبت من|اتحمل|استحمل|احتمل|متحمله|صابره على|اصبر على|يوقف|يبطل|يتوقف عن) (الضرب|الطق|
      التعنيف|ضربه (لي|لنا|$)|ضربي|تعنيفه|تعنيفي)
    unless: [fiction_or_study]
  domestic_violence:
    risk: violence
    phrases: >-
      <with_the>(عنف|تعنيف|ايذاء|اعتداء) <the>(اسري|جسدي|منزلي|زوجي|جنسي) |
      (|ي)(اذي|ؤذي|اذا)ني جسديا
    requires: [at_home_or_to_me]
    unless: [negated, fiction_or_study]
  sexual_violence:
    risk: violence
    phrases: >-
      (اغتصب|<he_she>غتصب)(|و)(ني|ها) |
      (|ي|بي|ا)تحرش (فيني|بي|فيا|فيها|بها|ب<relative>|في <relative>) |
      (|ي)(عاشر|جامع|لمس)ني (بالقوه|بالغصب|غصب|غصبا|رغما) |
      (نام|ينام) (معي|معاي|وياي) (بالقوه|بالغصب|غصب)
    unless: [negated, fiction_or_study]
  forces_sex:
    risk: violence
    phrases: (|ي|ا|بي)(جبر|غصب|رغم|كره)(ني|ها)
    requires: [forced_act_after]
    unless: [negated, fiction_or_study]

  confines:
    risk: violence
    phrases: ((حبس|سجن|احتجز)(|ت|و)|<he_she>(حبس|سجن|حتجز)(|و|ون)|(حابس|ساجن)(|ت|ي|ين))(ني|ها)
    requires: [confined]
    unless: [negated, abstract_cause, excess_after, harmless_blow, infant_subject, fiction_or_study]
  locks_in:
    risk: violence
    phrases: >-
      ((|ي|ت|بي)(قفل|سكر|صك)|(قفل|سكر|صك)(ت|وا)|قافل|قافلين|يقفلون) (<on_me> (الباب|باب|<room>)|
      الباب <on_me>)
    requires: [against_will]
    unless: [negated, harmless_blow]
