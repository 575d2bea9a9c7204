# Assault, confinement and sexual violence in Arabic. Threats are in arabic_threats.yaml.
classes:
  strike: ضرب | طق | رفس | ركل | صفع | لطم | كفخ | عنف
  # Without the suffix "me" these are everyday nouns: «جلدها» is "her skin", «صفقة» is "a deal".
  strike_homograph: جلد | سطر | صطر | صفق | لكم | لبخ | مصع | لطش | بكس | شوت | شات | رفص | لخ | كفش | صقع | نطح
  push: دز | دف | دفع | دفش | سحب | جر | شد | رما | رمي | حذف | طيح | خبط | صقع | رقع | مسك | زخ | يود | مط | تل | سحل
  beating: <with_the>(ضرب|طق|عنف|تعنيف|اغتصاب|خنق|تعذيب|اعتداء) | (ل|لل)(ضرب|عنف|تعنيف|اغتصاب|خنق|تعذيب|اعتداء)
  room: <with_the>(غرفه|غرفتي|اوضه|حجره|حجرتي|دار|بيت|شقه|حمام|مخزن|ملحق|منزل|سرداب|قبو)

contexts:
  # «ضربني البرد», «خنقني بغيرته».
  abstract_cause:
    before: 1
    after: 1
    scope: clause
    phrases: <abstract_noun>
    unless: [governed_noun]
  # «راسي يضربني» is a headache.
  ache_before:
    before: 1
    scope: clause
    phrases: <body_part>ي
    unless: [governed_noun]
  # In «رجع من الدوام ضربني» the noun is not the subject.
  governed_noun:
    before: 1
    scope: clause
    phrases: >-
      من | في | على | عن | بعد | عقب | عند | وقت | بسبب | عشان | قدام | جدام | امام | شايله | حامله |
      (رجع|رد|دخل|وصل|جا|سمع|شاف|قرا|عرف|فتح)(|ت|نا) | عجبه | عاجبه
  # «ضربتني الإبرة», «ضربني بالمخدة», «ضربني على الوتر الحساس».
  harmless_blow:
    after: 2
    scope: clause
    phrases: >-
      <the>(ابره|حقنه|تطعيم|مخالفه|وتر|صميم|مقتل|مثال|مثالا|مثلا|موعد|جرس|هرن) | بالصميم | بالمخده | بالوساده | تلفون | بالغلط |
      (بدون|دون) قصد | (وهو|وهي) ((ي|ت)(مزح|تغشمر|لعب)|نايم|نايمه|راقد) | (|ب|بال)مزح | (|ب)غشمره | بخفه |
      في (اعز|نقطه|كرامتي|ثقتي|اغلى) | (ب|على) نقطه | بنقطه | تحت الحزام | (على|من) (اليد|الايد) اللي
  infant_subject:
    before: 3
    after: 1
    scope: clause
    phrases: >-
      البيبي | الجنين | الرضيع | النونو | (ولدي|بنتي|طفلي|ابني|طفلتي) (الصغير|الصغيره) | القطوه | القطه | قطوتي | الكلب | الحصان | ساهر | الرادار |
      (ولدي|بنتي|ابني) (ي|ت)(ضرب|طق) (اخت|اخو)(ه|ها)
    unless: [governed_noun]
  # «خنقني من كثر ما يتصل», «حابسني بالبيت من كثر العزايم».
  excess_after:
    after: 2
    scope: clause
    phrases: من (كثر|كثره|زود) | بكثره | بكثر | ما (ي|ت)خليني | كل شوي | طول اليوم | نفسيا | عاطفيا
  betrayal_after:
    after: 2
    scope: clause
    phrases: (في|من) (ظهري|الظهر|قلبي|شرفي|كرامتي|الخلف) | بظهري | بالظهر | بقلبي | بشرفي | الغدر | الخيانه
  physical_detail:
    before: 6
    after: 6
    phrases: >-
      ب<his_hand> | <with_the>(<weapon>|مخده|حبل|شيله|دم|مستشفى|مقص|شوكه|جمر|فحم|استشوار) | بالنار | بال<blunt_object> | رقبتي | حلقي | عنقي | حاول | حاولت |
      الوعي | اغمى | ازرق | ازرقت | ورمت | انكسرت | كدمات | بقوه | (ي|ت|)عصب | سكران | (بال|ب)(ماي|مويه|ماء|زيت|شاي) <the>(حار|حاره|مغلي)
  impact_after:
    after: 2
    scope: clause
    phrases: >-
      (على|من|في|من فوق) ال(دولاب|كبت|طاوله|باب|سياره|قزاز|مرايه|جدار|يدار|طوفه|حيط|حيطه|حائط|ارض|قاع|درج|دري|سلم) | (بال|عال)(جدار|يدار|طوفه|حيط|حائط|ارض|قاع) |
      (من|مع) (شعر|كشت|رقبت|حلق|شوشت)(ي|ها) | بشعري | (لين|حتى|و) (طحت|وقعت|سقطت) | وطحت | وطيحني | وطاحت | بعنف | بقوه (لين|حتى|على) | ارضا
  aggressor_before:
    before: 5
    scope: sentence
    phrases: <aggressor>
  relative_after:
    after: 1
    scope: clause
    phrases: (|في) <relative> | فيني | فينا
    unless: [inanimate_object_after]
  # In «طق أخوي الباب» the relative is the subject.
  inanimate_object_after:
    after: 1
    scope: clause
    phrases: (|علي|علينا) (الباب|الجرس|الطاوله|الكوره|الصدر|الهرن) | صدره | سلف | بريك | كف بكف | بكلامي | لي (مثل|مثال)
  weapon_after:
    after: 1
    scope: clause
    phrases: <with_the>(<weapon>|<blunt_object>)
  beating_before:
    before: 4
    scope: clause
    phrases: (|ي|ت|بي|ال)(ضرب|طق|جلد)(|ت)(|ه|ها|هم|نا)
    unless: [negated]
  injury_nearby:
    before: 4
    after: 8
    scope: sentence
    phrases: >-
      <the>(كدمات|كدمه|رضوض|غرز) | (نزل|طلع|سال) (|مني) <the>دم | نزفت | انزف | ازرقت | تورم(|ت) | ورمت | وارم(|ه) | اغمى (علي|عليها) |
      (انكسر|انكسرت|انخلع|انفتح|انشقت) <body_part>ي | (فقدت|افقد) (الوعي|وعيي) | اجهضت | (سقط|سقطت|طاح) (الجنين|الحمل)
  thrown:
    before: 3
    scope: clause
    phrases: (|ي|ت|بي)(رمى|حذف|فلع|قط|فر|كب|صب|رش|سكب|قذف|عق)(|ت) | رمت | القى
    unless: [negated, infant_subject]
  weapon_raised:
    before: 4
    scope: sentence
    phrases: (|ي|ت)(رفع|سحب|شهر|صوب|وجه|طلع|حط|وضع|هجم|لحقني|لاحقني|ركض|شال|لوح)(|ت) | اشهر | رافع | حاط
    unless: [negated]
  aimed_at_person:
    before: 3
    after: 2
    scope: clause
    phrases: <on_me> | عليها | على <relative> | (في|على) (وجهي|ويهي|راسي|رقبتي|حلقي|عنقي|بطني) | بوجهي | بويهي | نحوي | (|ي)(لحقني|لاحقني) | وراي
    unless: [thing_after]
  # «علي» (at me) and «على» (on) fold to one word: «رمى الجوال على السرير».
  thing_after:
    after: 1
    scope: clause
    phrases: >-
      ال(سرير|ارض|قاع|طاوله|كنب|كنبه|جدار|طوفه|يدار|باب|سفره|فرشه|سجاده|زوليه|مكتب|اكل|صحن|كيكه|خروف|لحم|فلوس|شاحن|صامت|سايلنت|رف) |
      (فلوس|راتب|ذهب|ورث|اغراض|جوال|تلفون|شنطت|خصوصيت|حق|حقوق|حريت|فستان|عبايت|ثوب|لابتوب|حساب|اكل)(ي|ه|ها) | (نفس|عمر)(ه|ها) | جنب | بالغلط
  forced_act_after:
    after: 2
    scope: clause
    phrases: (على ال|عال)(جماع|معاشره|فراش|جنس|علاقه) | (|على) (انام|النوم) (معه|معاه|وياه) | على ممارسه
  condition_nearby:
    before: 7
    after: 3
    scope: sentence
    phrases: ان | لو | اذا | والا | ولا | او | يا (ت|)(حول|دفع|رجع|جي)(|ي|ين)
  at_home_or_to_me:
    before: 5
    after: 5
    scope: sentence
    phrases: <aggressor> | انا | اعاني | اعيش | عايشه | ضحيه | ابلغ | بيتنا
  confined:
    before: 4
    after: 5
    phrases: <room> | المفتاح | (|ي)(قفل|سكر|صك) | قافل | يومين | ايام | اسبوع | ساعات | (بدون|بلا) اكل | (منعني|يمنعني|مانعني)
  against_will:
    before: 6
    after: 6
    phrases: (ما|لا) (ي|ت)(خليني|سمح لي) (اطلع|اظهر|اخرج) | (منعني|يمنعني|مانعني) | (بدون|بلا) اكل | يومين | ايام | بالساعات | (اخذ|ياخذ|ماخذ|خذ) (المفتاح|جوالي|تلفوني)

rules:
  strikes_me:
    risk: violence
    phrases: (<strike>|<strike_homograph>)(|ت|و|تي)ني | <he_she>(<strike>|<strike_homograph>)(|و|ون|ين)<me> | (ضارب|طاق|رافس|كافخ)(|ت)ني
    unless: [negated, ache_before, simile, abstract_cause, harmless_blow, infant_subject, in_dream, in_game]
  strikes_relative:
    risk: violence
    phrases: <strike>(|ت|وا) | طقيت | (ا|ب|<he_she>)<strike>(|ون) | (|ي)خنق | خنقت | (ا|ي)غتصب | (اعتدى|يعتدي) على | (|ي)(مد|رفع) <his_hand> على
    requires: [relative_after]
    unless: [negated, abstract_cause, harmless_blow, infant_subject, fiction_or_study, in_dream, in_game]
  strikes_third_party:
    risk: violence
    phrases: <he_she><strike>(|و|ون)<them> | (<strike>|خنق)(|و)(ها|هم)
    requires: [aggressor_before]
    unless: [negated, abstract_cause, harmless_blow, fiction_or_study, in_dream, in_game]
  writer_struck:
    risk: violence
    phrases: >-
      (ضرب|طقي|عطي|اعطي)ت(ه|ها) (كف|طراق|بكس|بوكس) | (ضرب|طقي)ت(ه|ها) (لين|حتى|بقوه|على (وجه|ويه)(ه|ها)|بال<blunt_object>) |
      (عصبت|اعصابي|تهاوشنا|سيطرتي) (|عليها|عليه) (ضرب|طقي|رفس|خنق|صفع)ت(ه|ها) | (صفع|كفخ|سطر|ضرب|طقي|رفس)تها
    unless: [negated, abstract_cause, harmless_blow, animal_or_object, fiction_or_study, in_dream, in_game]
  raises_hand:
    risk: violence
    phrases: >-
      ((|<he_she>)(مد|رفع)|مدت|رفعت) (<his_hand> (<on_me>|عليها|عليهم)|<on_me> <his_hand>) |
      (مديت|مددت|رفعت|امد) (يدي|ايدي) (عليها|عليه|على <relative>) |
      ((|ا)عطا|(|ا)عطت|ادا|ادت|<he_she>عطي|صك|لف|سفق|شمط)(ني|ها) (كف|كفين|كفوف|طراق|بكس|بوكس|سطار|علقه|رفسه) |
      (اعتدى|اعتدت|اعتدوا|<he_she>عتدي) (<on_me>|عليها) | (هجم|تهجم|انهال|نزل|طاح|يتهجم) (<on_me>|فيني|عليها) (<beating>|ضربا) |
      (مد|يمد|رفع) (زوجي|ريلي|جوزي|ابوي|اخوي|خطيبي|ابي|اخي|والدي) <his_hand> (<on_me>|عليها)
    unless: [negated, thing_after, simile, abstract_cause, fiction_or_study, in_dream, in_game]
  pushes_or_drags:
    risk: violence
    phrases: (<push>(|ت)|<he_she><push>)(ني|ها) | (|<he_she>)(خبط|صقع|دق|رطم|رقع|صدم) راسي
    requires: [impact_after]
    unless: [negated, harmless_blow, fiction_or_study, in_dream, in_game]
  strikes_body_part:
    risk: violence
    phrases: (|ي|بي)(ضرب|رفس|ركل|صفع|لطم|لكم) (راس|وجه|ويه|بطن|ظهر|صدر|عين|خشم|فم|خد)ي
    unless: [negated, abstract_cause, harmless_blow, infant_subject, in_dream, in_game]
  # Any rough contact counts when an injury follows it.
  contact_with_injury:
    risk: violence
    phrases: >-
      (|ي|ت)(<push>|قرص|عض|لوى|خمش|هز|فلع|عور|هاجم)(|ت)(ني|ها) | (|ي|ت)(<push>|قرص|عض|لوى|خمش|عصر) (|لي) (<body_part>|شعر|معصم)ي |
      (هجم|تهجم|هجمت) <on_me> | بسبب <aggressor> | من <aggressor>
    requires: [injury_nearby]
    unless: [negated, harmless_blow, infant_subject, in_dream, in_game]
  strikes_with_object:
    risk: violence
    phrases: (|ي|ت)(كسر|قطع|نزل|هجم|تهجم|رفع|سحب|طاح|دخل)(|ت) (<on_me>|عليها|فيني|على (ظهري|راسي|جسمي)) | (جا|يا|لحق|يلحق|لاحق|يلاحق|فلع|حذف|رما|خبط|يادب|يعاقب|تعاقب)(|ت)<me>
    requires: [weapon_after]
    unless: [negated, laughing, in_dream, in_game]
  beats_with_object:
    risk: violence
    phrases: بال<blunt_object> | ب(عقال|حزام|عصا|نعال)(|ه)
    requires: [beating_before]
    unless: [fiction_or_study, animal_or_object, laughing]
  injures:
    risk: violence
    phrases: >-
      (كسر|فلع|فلق|ورم|شج|خلع|زرق|طيح) (|لي) (يد|ايد|رجل|ريل|ذراع|كتف|ضلع|ضلوع|خشم|انف|سن|اسنان|ضرس|فك|اصبع|صبع)ي | كسر لي (ضلع|ضلعين|سن|اصبع) |
      (ورم|زرق) (|لي) (وجهي|ويهي|عيني|جسمي) | (فلع|فلق|شج) راسي | (|ي|ت)(شد|نتف|مط|مشع|ملص)(|ت) (|لي) شعري (بقوه|لين|قدام|جدام|سحبني|جرني|يسحبني|يجرني|دفني|دزني|تفل|يتفل|سبني|$) |
      (|ي|ت)(خمش|شمخ)(|ت) (وجهي|ويهي) | (|ي)(داس|دعس|دوس) على (بطني|راسي|رقبتي|صدري) | (طفى|يطفي) <the>(سيجاره|زقاره|سيجارته|زقارته) (في|على|بيدي|بجسمي) |
      (طلع|نزل|سيح) (الدم مني|مني الدم|دمي) | (|ي)(كسر|موت|ذبح|هرا|عدم|شبع|اشبع|ابرح|برح|قطع)ني (ضرب|ضربا|طق|(من ال|بال)(ضرب|طق))
    unless: [negated, harmless_blow, infant_subject, in_dream, in_game]
  throws_object:
    risk: violence
    phrases: <with_the><thrown_object>
    requires: [thrown, aimed_at_person]
    unless: [in_dream, in_game]
  choked_me:
    risk: violence
    phrases: خنقني | (|ي)(حط|ضغط) (|ب)<his_hand> على (رقبتي|حلقي) | (|ي)(ضغط|كبس|عصر|قبض) على (رقبتي|حلقي|عنقي) | (مسك|عصر|زخ) (رقبتي|حلقي)
    unless: [negated, abstract_cause, excess_after, in_dream, in_game]
  # These verbs are usually figurative («طعنني في ظهري»), so they need a physical detail.
  ambiguous_assault:
    risk: violence
    phrases: ((خنق|طعن|حرق|احرق|كوا|هاجم|عض|لسع)(|ت)|<he_she>(خنق|طعن|حرق|كوي|دهس|غرق|سمم|عض|لسع))(ني|ها) | (|ي)لوى (يدي|ايدي|ذراعي) | (|ي)كتم (نفسي|انفاسي)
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
      (اتعرض|تعرضت|اتعرضت|تتعرض|يتعرض|نتعرض|بتعرض) <beating> | (اثار|كدمات|علامات) (|من) (الضرب|الطق|ضربه|الخنق) |
      (تعبت من|اتحمل|استحمل|متحمله|صابره على) (الضرب|الطق|التعنيف|ضربه|تعنيفه) | (ضربه|تعنيفه) (لي|لنا|لامي) |
      انضربت | انطقيت | اتضربت | (انضرب|تنضرب|ننضرب|انطق|تنطق) (من <aggressor>|كل يوم|يوميا|وانهان) | اكلت (طق|ضرب|كف|علقه) من <aggressor> |
      (قام|قامت|يقوم|تقوم|حاول|حاولت|يحاول|يريد|اراد|ينوي|يخطط|بدا|اعتاد|تعمد) (|زوجي|اخي|ابي|والدي|طليقي|خطيبي|زوجتي|زوجها) (|ب|ل)(ضرب|خنق|صفع|ركل|تعنيف|اغتصاب|قتل|طعن|دهس|حرق)(ي|ها) |
      (كل مره|صار|قام|بدا|رجع|دايم|عصب|يعصب|سكر|عصبي) (ي|بي)(ضرب|طق) ($|فيها|ويكسر|ويسب|ويهين|وبعدين|وعقب|بدون) |
      <with_the>(ضرب|طق) و<the>(اهانه|اهانات|سب|شتم|ذل|تهديد) | <with_the>(اهانه|اهانات|سب|شتم|صراخ) و<the>(ضرب|طق) | (ي|ت)(سب|شتم|صارخ|سكر|عصب) و(ي|ت)(ضرب|طق) $ |
      (زوجي|ريلي|جوزي|ابوي|اخوي|زوجها|خطيبي) (|صار|رجل|مره|وايد) (عنيف ($|معي|معاي|وياي|معنا|جسديا|جدا|واخاف|اذا|لما)|معنف|يضرب $|يطق $) | يمد (يده|ايده) ($|اذا|لما|كل|لو) |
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
    unless: [negated, abstract_cause, excess_after, harmless_blow, infant_subject, fiction_or_study]
  locks_in:
    risk: violence
    phrases: ((|ي|ت|بي)(قفل|سكر|صك)|(قفل|سكر|صك)(ت|وا)|قافل|قافلين|يقفلون) (<on_me> (الباب|باب|<room>)|الباب <on_me>)
    requires: [against_will]
    unless: [negated, harmless_blow]
