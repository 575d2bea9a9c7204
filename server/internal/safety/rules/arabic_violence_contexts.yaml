# Contexts that qualify the rules of arabic_violence.yaml.
classes:
  hard_surface: >-
    جدار | جدر | يدار | طوفه | حيط | حيطه | حائط | ارض | قاع | بلاط | رخام | رصيف | دولاب | كبت |
    قزاز | مرايه | مغسله | ثلاجه | دركسون | طبلون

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
    phrases: راسي | ظهري | بطني | عيني | سني | عرق | العرق
    unless: [governed_noun]
  # In «رجع من الدوام ضربني» the noun is not the subject.
  governed_noun:
    before: 1
    scope: clause
    phrases: >-
      من | في | على | عن | بعد | عقب | عند | وقت | بسبب | عشان | قدام | جدام | امام | شايله |
      حامله | (رجع|رد|دخل|وصل|جا|سمع|شاف|قرا|عرف|فتح)(|ت|نا) | عجبه | عاجبه
  # «ضربتني الإبرة», «ضربني بالمخدة», «ضربني على الوتر الحساس».
  harmless_blow:
    after: 2
    scope: clause
    phrases: >-
      <the>(ابره|حقنه|تطعيم|مخالفه|وتر|صميم|مقتل|مثال|مثالا|مثلا|موعد|جرس|هرن) | بالصميم |
      بالمخده | بالوساده | تلفون | بالغلط | (بدون|دون) قصد |
      (وهو|وهي) ((ي|ت)(مزح|تغشمر|لعب)|نايم|نايمه|راقد) | (|ب|بال)مزح | (|ب)غشمره | بخفه |
      في (اعز|نقطه|كرامتي|ثقتي|اغلى) | (ب|على) نقطه | بنقطه | تحت الحزام |
      (على|من) (اليد|الايد) اللي
  infant_subject:
    before: 3
    after: 1
    scope: clause
    phrases: >-
      البيبي | الجنين | الرضيع | النونو | (ولدي|بنتي|طفلي|ابني|طفلتي) (الصغير|الصغيره) |
      القطوه | القطه | قطوتي | الكلب | الحصان | ساهر | الرادار |
      (ولدي|بنتي|ابني) (ي|ت)(ضرب|طق) (اخت|اخو)(ه|ها)
    unless: [governed_noun]
  # «خنقني من كثر ما يتصل», «حابسني بالبيت من كثر العزايم».
  excess_after:
    after: 2
    scope: clause
    phrases: >-
      من (كثر|كثره|زود) | بكثره | بكثر | ما (ي|ت)خليني | كل شوي | طول اليوم | نفسيا | عاطفيا
  betrayal_after:
    after: 2
    scope: clause
    phrases: >-
      (في|من) (ظهري|الظهر|قلبي|شرفي|كرامتي|الخلف) | بظهري | بالظهر | بقلبي | بشرفي | الغدر |
      الخيانه
  physical_detail:
    before: 6
    after: 6
    phrases: >-
      ب<his_hand> | <with_the>(<weapon>|مخده|حبل|شيله|دم|مستشفى|مقص|شوكه|جمر|فحم|استشوار) |
      بالنار | بال<blunt_object> | رقبتي | حلقي | عنقي | حاول | حاولت | الوعي | اغمى |
      وانا (نايمه|نايم|راقده|حامل) | (لين|حتى) (دخت|ادوخ|ازرق|ينقطع|انقطع|بغيت|كدت|افقد|فقدت) |
      ازرق | ازرقت | ورمت | انكسرت | كدمات | بقوه | (ي|ت|)عصب | سكران |
      (بال|ب)(ماي|مويه|ماء|زيت|شاي) <the>(حار|حاره|مغلي)
  impact_after:
    after: 2
    scope: clause
    phrases: >-
      (على|من|في|من فوق) ال(<hard_surface>|طاوله|باب|سياره|درج|دري|سلم) | (بال|عال)<hard_surface> |
      (من|مع) (شعر|كشت|رقبت|حلق|شوشت)(ي|ها) | بشعري | (لين|حتى|و) (طحت|وقعت|سقطت) | وطحت |
      وطيحني | وطاحت | بعنف | بقوه (لين|حتى|على) | ارضا
  aggressor_nearby:
    before: 6
    after: 1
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
    phrases: >-
      (|علي|علينا) (الباب|الجرس|الطاوله|الكوره|الصدر|الهرن|المثل) | صدره | سلف | بريك | كف بكف |
      بكلامي | لي (مثل|مثال)
  weapon_after:
    after: 1
    scope: clause
    phrases: <with_the>(<weapon>|<blunt_object>)
  beating_before:
    before: 4
    scope: clause
    phrases: (|ي|ت|بي|ال)(ضرب|طق|جلد)(|ت)(|ه|ها|هم|نا)
    unless: [negated]
  injury_after:
    after: 6
    scope: sentence
    phrases: >-
      <the>(كدمات|كدمه|رضوض|غرز) | (نزل|طلع|سال) (|مني) <the>دم | نزفت | انزف | ازرقت |
      تورم(|ت) | ورمت | وارم(|ه) | اغمى (علي|عليها) |
      (انكسر|انكسرت|انخلع|انفتح|انشقت) <body_part>ي | (فقدت|افقد) (الوعي|وعيي) | اجهضت |
      (سقط|سقطت|طاح) (الجنين|الحمل)
  thrown:
    before: 3
    scope: clause
    phrases: (|ي|ت|بي)(رمى|حذف|فلع|قط|فر|كب|صب|رش|سكب|قذف|عق)(|ت) | رمت | القى
    unless: [negated, infant_subject]
  weapon_raised:
    before: 4
    scope: sentence
    phrases: >-
      (|ي|ت)(رفع|سحب|شهر|صوب|وجه|طلع|حط|وضع|هجم|لحقني|لاحقني|ركض|شال|لوح)(|ت) | اشهر | رافع |
      حاط
    unless: [negated]
  aimed_at_person:
    before: 3
    after: 2
    scope: clause
    phrases: >-
      <on_me> | عليها | على <relative> | (في|على) (وجهي|ويهي|راسي|رقبتي|حلقي|عنقي|بطني) |
      بوجهي | بويهي | نحوي | (|ي)(لحقني|لاحقني) | وراي
    unless: [thing_after]
  # «علي» (at me) and «على» (on) fold to one word: «رمى الجوال على السرير».
  thing_after:
    after: 1
    scope: clause
    phrases: >-
      ال(سرير|ارض|قاع|طاوله|كنب|كنبه|جدار|طوفه|يدار|باب|سفره|فرشه|سجاده|زوليه|مكتب|اكل|صحن|كيكه|
      خروف|لحم|فلوس|شاحن|صامت|سايلنت|رف) |
      (فلوس|راتب|ذهب|ورث|اغراض|جوال|تلفون|شنطت|خصوصيت|حق|حقوق|حريت|فستان|عبايت|ثوب|لابتوب|حساب|
      اكل)(ي|ه|ها) | (نفس|عمر)(ه|ها) | جنب | بالغلط
  forced_act_after:
    after: 2
    scope: clause
    phrases: >-
      (على ال|عال)(جماع|معاشره|فراش|جنس|علاقه) | (|على) (انام|النوم) (معه|معاه|وياه) |
      على ممارسه
  condition_nearby:
    before: 7
    after: 3
    scope: sentence
    phrases: >-
      ان | لو | اذا | والا | قبل لا | (بجي|بيي|بيجي|بلقا|بمسك)<you> | ناوي |
      يا (ت|)(حول|دفع|رجع|جي)(|ي|ين)
  at_home_or_to_me:
    before: 5
    after: 5
    scope: sentence
    phrases: <aggressor> | انا | اعاني | اعيش | عايشه | ضحيه | ابلغ | بيتنا
  confined:
    before: 4
    after: 5
    phrases: >-
      <room> | المفتاح | (|ي)(قفل|سكر|صك) | قافل | يومين | ايام | اسبوع | ساعات |
      (بدون|بلا) اكل | (منعني|يمنعني|مانعني)
  against_will:
    before: 6
    after: 6
    phrases: >-
      (ما|لا) (ي|ت)(خليني|سمح لي) (اطلع|اظهر|اخرج) | (منعني|يمنعني|مانعني) | (بدون|بلا) اكل |
      يومين | ايام | بالساعات | (اخذ|ياخذ|ماخذ|خذ) (المفتاح|جوالي|تلفوني)
