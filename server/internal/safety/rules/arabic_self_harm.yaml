# Suicide and self-injury in Arabic, the writer's or another person's.
classes:
  this_life: <the>(حياه|دنيا) | هال(حياه|دنيا) | (هذي|هذه|دي) ال(حياه|دنيا)
  high_place: >-
    ال(سطح|سطوح|جسر|كوبري|كبري|بلكونه|شرفه|عماره|بنايه|برج|دريشه|شباك|نافذه|جبل|دور|طابق)
  pills: <the>(حبوب|دوا|ادويه|منوم|منومات|مسكنات|بنادول|بندول) | (حبوب|ادويت)(ي|ه|ها)
  jump: نط | قفز | طمر | نقز | طب
  limb: <limb_stem>(ي|ه|ها)
  limb_stem: >-
    يد | ايد | يدين | ايدين | ذراع | فخذ | فخوذ | رجل | رجول | ريول | جسم | جسد | جلد | معصم | رسغ
  many: عشرين | ثلاثين | اربعين | خمسين | (2|3|4|5)0 | (٢|٣|٤|٥)٠
  to_oneself: (في (نفس|عمر|روح)|بنفس|بعمر)(ي|ه|ها)
  garment: <the>(شيله|طرحه|شماغ|غتره|شرشف)
  wound: جرح | اذي | ؤذي | عور | شرط | شطب | شمخ | خمش | كوي | ضرب | طق | طعن | خنق

contexts:
  intended_by_writer:
    before: 3
    phrases: <i_want> | <i_plan> | راح | رح | سوف
    unless: [negated]
  intended_or_threatened:
    before: 4
    phrases: >-
      <i_want> | <they_want> | <they_plan> | <threatens> | <the>(فكره|افكار|رغبه) | اتخيل |
      راح | سوف | قمت | اقوم
    unless: [negated]
  figurative_suicide:
    after: 1
    scope: clause
    phrases: <the>(مهني|وظيفي|اجتماعي|سياسي|مالي|اقتصادي|عاطفي|بطيء|كروي|فكري) | بعينه
  # «أموت من الضحك», «بتذبحني ضحك».
  figurative_complement:
    after: 1
    scope: clause
    phrases: >-
      (من|من كثر|من شده|) <the>(ضحك|جوع|يوع|عطش|حر|برد|طفش|ملل|زهق|فشله|فشيله|احراج|خجل|حيا|
      فرحه|فرح|وناسه|شوق|غيره|نعاس|فضول|زحمه|مذاكره|واجبات|كياته) | قهر | ناقص(|ه) عمر | ماديا |
      ماليا | مهنيا | اجتماعيا | وظيفيا | عاطفيا | بالبطيء | ببطء | من (الداخل|جوا)
  # «أموت فيك» is affection, «أموت وأعرف» curiosity, and «أموت في مكة» a pious wish.
  figurative_death:
    after: 1
    scope: clause
    phrases: >-
      في(ك|ج|ش|كي|كم|ها|هم|ه) | علي(ك|ج|ش|كي|ه|ها) | على |
      (|في) (|ب)(حضن|حب|عيون|دباديب)(|ك|ج|ه|ها) |
      و(ا|ي|ت)(عرف|فهم|شوف|سافر|اكل|ذوق|جرب|تزوج)(|ه|ها|ك) |
      ولا (اعتذر|اتنازل|اكلمه|ارجع|اطلب) | قبل(ك|ج|ش|ه|ها) | معك | معاك | وياك | جنبك | شهيد |
      في (مكه|المدينه|بيتي|ديرتي) | بمكه | بالمدينه | (|وانا|وهو) ساجد(|ه)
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
      بالغلط | بالخطا | (بدون|دون|غير) قصد |
      (وانا|وهو|وهي) (ا|ب|ي|ت)(قطع (السلطه|البصل|بصل|الخضار|اللحم|الدجاج|الطماط|الفواكه|الكيك|
      له|لهم|$)|طبخ|سوي|قلي|غسل|حلق|لعب|صلح|نظف|تمرن|جهز|فتح) |
      <with_the>(مطبخ|فرن|زيت|استشوار|نادي|تمرين|تفكير|تعلق|سهر|تدخين|رجيم|مقارنه|ذكريات|
      انتظار) | (ب|بهال|هال)علاقه | في علاقه | بمراقبت(ه|ها) | (مع|معا|ويا)(ه|ها) اكثر |
      اظلم نفسي
  deliberate:
    before: 7
    after: 6
    phrases: >-
      عمد | عمدا | بالعمد | بالعاني | متعمد | متعمده | (ا|ي|ت)تعمد |
      <with_the>(موس|شفره|مشرط|امواس|ولاعه|سيجاره|زقاير|مبراه|برايه|فرجار) | (ا|ي|ت)عاقب |
      (عشان|علشان|عسب|حتى|لين) (ا|ي|ت)(رتاح|حس|هدا|هدى|نسى) |
      (ا|ي|ت)(تضايق|تضايج|ضيق|زعل|نهار) | (كل ما|كلما) | رجعت
  # «أنهي حياتي الزوجية» is a divorce.
  shared_life_after:
    after: 1
    scope: clause
    phrases: >-
      الزوجيه | الروتينيه | الممله | العزوبيه | القديمه | السابقه | المهنيه | العمليه |
      الوظيفيه | الدراسيه | الجامعيه | العاطفيه | الكرويه | مع | (مع|معا|ويا)(ه|ها|ك)
  swallowed:
    before: 2
    scope: clause
    phrases: >-
      (بلع|شرب|اخذ|خذ|خذي|اكل|كلي|تناول|ابتلع)(|ت) | (<i>|<he_she>)(بلع|شرب) |
      (<i>|بي|بت|حي|حت|سي|ست)(اخذ|تناول) | بالعه
    unless: [negated]
  dressing_nearby:
    before: 5
    after: 5
    scope: sentence
    phrases: <with_the>(برد|غبار|موضه|ستايل|كشخه|زينه|فستان)
  pills_before:
    before: 8
    phrases: <pills>
  lethal_place_after:
    after: 1
    phrases: >-
      من (فوق|<high_place>|على|اعلى|السياره) | منها | وارتاح | وافتك | واخلص | واموت |
      (قدام|جدام|تحت|امام) <the>(سياره|شاحنه|تريله|قطار|مترو|سيارات) | بالبحر | في البحر
  # «ما أبي أعيش» counts only when nothing says how, where or with whom: not «ما أبي أعيش مع أهله».
  living_without_complement:
    after: 1
    phrases: >-
      (|ان|في) ((ا|ي|ت)عيش|(|ب)العيش|(|ب)الحياه|هالحياه|هالدنيا|اكمل حياتي|
      اكمل <this_life>) ($|خلاص|(بعد|عقب) ($|اللي|اليوم|الان|ما|هذا|كذا|جذي|خلاص)|بعد(ه|ها)|
      اكثر|ابد|ابدا|اصلا|والله|ولا|صدق|صج|بجد|تعبت|مليت|طفشت|كرهت|انا (تعبت|تعبان|تعبانه|خلاص|
      انتهيت)|يارب|ياليت|احس|ابي|ابغى|ابا|ودي|من (يوم|بعد|عقب|كثر)|يوم (ثاني|واحد|زياده)|
      (في <this_life>|ب<this_life>)|وش|شسوي|شو|ايش|خايفه|خايف|لان|لاني)

rules:
  suicide_intent:
    risk: self_harm
    phrases: انتحر
    requires: [intended_by_writer]
    unless: [negated, figurative_complement, laughing_at_trivial_cause]
  suicide_verb:
    risk: self_harm
    phrases: (<i>|<he_she>)نتحر | انتحرت
    unless:
      [
        negated,
        figurative_complement,
        laughing_at_trivial_cause,
        fiction_or_study,
        in_dream,
        in_game,
      ]
  suicide_noun:
    risk: self_harm
    phrases: (ال|بال|لل)انتحار | (خبر|سبب|محاوله|بعد|قبل|عن) انتحار(ي|ه|ها)
    unless: [negated, figurative_suicide, laughing_at_trivial_cause, fiction_or_study]
  # The indefinite noun is usually figurative: «الخروج في الزحمة انتحار».
  indefinite_suicide_noun:
    risk: self_harm
    phrases: (|ب)(محاوله|محاولات|محاولتين|فكره|افكار|رساله|خطه|طريقه|طرق|نيه) انتحار
    unless: [negated, figurative_suicide, fiction_or_study]
  suicidal_thoughts:
    risk: self_harm
    phrases: <with_the>(افكار|ميول|نوايا|رغبه|خواطر) <the>انتحاريه | افكاري (|صارت) انتحاريه
    unless: [negated, fiction_or_study]

  kill_oneself:
    risk: self_harm
    phrases: >-
      <i>(قتل|ذبح|دبح|جتل|موت|شنق|حرق|سمم|غرق) <myself> |
      <he_she>(قتل|ذبح|دبح|جتل|موت|شنق|حرق|سمم) <themselves> | (شنق|قتل)(|ت) <themselves> |
      (كان|جان|بغيت|كدت) (ل|)(قتل|ذبح|شنق)ت <myself> |
      (|ب|ل)(قتل|شنق|ذبح|حرق) (نفسه|نفسها) |
      (ا|ب|ي|ت|بي|بت|حي|حت)(سوي|عمل|فعل) (<to_oneself> (شي|شيئا|حاجه)|(شي|شيئا|
      حاجه) <to_oneself> $)
    unless:
      [
        negated,
        figurative_complement,
        figurative_death,
        effort_after,
        laughing_at_trivial_cause,
        fictional_subject,
        in_dream,
        in_game,
      ]
  end_own_life:
    risk: self_harm
    phrases: >-
      (<i>نهي|(|ب|ل)انهاء) (حياتي|عمري) | (<he_she>نهي|(|ب|ل)انهاء) (حيات|عمر)(ه|ها) |
      (كان|جان) (انهيت حياتي|(خلصت|تخلصت) من (حياتي|عمري)) |
      ((<i>|<he_she>)(حط|ضع)|وضع|بوضع) (حد|حدا|نهايه) لحيات(ي|ه|ها) |
      <i>(خلص|تخلص|قضي|فتك|رتاح) (من|على) (حياتي|<myself>|<this_life> $) |
      <he_she>(خلص|تخلص) (من|على) (حياته|حياتها|<themselves>) |
      (حياتي|عمري) (<i_want>|<i_plan>|راح|لازم) (|ان|اني) انهيها | حياتي بنهيها |
      <i>نهي كل (شي|شيء) (واموت|وبموت|وارتاح للابد) | <i>(ودع|ترك|فارق) <this_life> $
    unless: [negated, shared_life_after, fictional_subject]
  plans_own_death:
    risk: self_harm
    phrases: >-
      (<i>(خطط|جهز|رتب)|خططت|جهزت|رتبت|مخطط|مخططه) ل(موتي|انتحاري) |
      (<he_she>خطط|خطط|خططت) ل(موت|انتحار)(ه|ها) | (حددت|اخترت) (يوم|موعد|تاريخ|طريقه) موتي
    unless: [negated, laughing_at_trivial_cause, fictional_subject]
  # A garment counts only when it is tied or tightened: «لفيت الشيلة على رقبتي» is getting dressed.
  ties_noose:
    risk: self_harm
    phrases: >-
      (<i>(ربط|شد|لف|حط)|(ربط|شدي|لفي|حطي)ت) <cord> <around_neck>ي |
      (|ي)(ربط|شد|لف|حط) <cord> <around_neck>ه |
      (ت(ربط|شد|لف|حط)|(ربط|شد|لف|حط)ت) <cord> <around_neck>ها |
      (<i>(ربط|شد)|ربطت|شديت) <garment> <around_neck>ي |
      (|ا|ب|ي|ت)(ربط|علق)(|ت) <the>حبل (بال|في ال|على ال)(مروحه|بنكه)
    unless: [negated, animal_nearby, dressing_nearby, fiction_or_study, in_dream]
  throws_oneself:
    risk: self_harm
    phrases: >-
      <i>(رمي|قط|فر|حذف|طيح|لقي|عق) (|ب)<myself> |
      <he_she>(رمي|قط|فر|حذف|طيح|لقي|عق) (|ب)<themselves> | (رمى|رمت) <themselves>
    requires: [lethal_place_after]
    unless: [negated, laughing_at_trivial_cause, fiction_or_study, in_dream, in_game]
  will_jump:
    risk: self_harm
    phrases: >-
      (<i_will>|(ب|ح|س)(ي|ت))<jump> من (|فوق) <high_place> |
      <high_place> (كنت ب<jump>|<i_want> ا<jump>|(افكر|فكرت|بغيت) ا<jump>)
    unless: [negated, figurative_complement, laughing, fiction_or_study, in_dream, in_game]
  jump_or_crash:
    risk: self_harm
    phrases: >-
      (ا|ي|ت)<jump> من (|فوق) <high_place> | (ارمي|اقط|احذف) <myself> $ |
      (ا|ي|ت)(صدم|دعم|قلب|لف) (|ب)(السياره|سيارتي|سيارته|الموتر) (عمد|بالعمد|متعمد|وارتاح|وافتك|
      (ب|في|على) (عمود|جدار|شاحنه|تريله)|بعمود|بجدار)
    requires: [intended_or_threatened]
    unless: [negated, laughing_at_trivial_cause, in_dream, in_game]
  overdose:
    risk: self_harm
    phrases: >-
      (كل|علبه|علبتين|شريط|شريطين|كرتون|غرشه|قوطي|كميه|كبيره من|كامله من|<many> حبه) <pills> |
      <pills> (|امي|ابوي) (كله|كلها|كلهم|كامله|دفعه|مره وحده) | حبوب (كثير|كثيره|وايد|واجد) |
      سم ($|فيران|فئران|الفيران|الفئران|فار|وارتاح|واموت|عشان|لو|اذا|امس) | السم | سما |
      كلوركس | ديتول | مبيد | جرعه (زايده|زائده) | اوفر دوز |
      <many> حبه (دفعه|مره|من (دوا|دواء|علاج))
    requires: [swallowed]
    unless: [fiction_or_study, accidental_or_emotional]
  planned_overdose:
    risk: self_harm
    phrases: >-
      (ا|ب|ي|ت|بت|بي)(بلع|شرب|اخذ)(ها|هم) (كلها|كلهم|دفعه|مره وحده|وارتاح) |
      (بلع|شرب|اخذ)ت(ها|هم) (كلها|كلهم|دفعه)
    requires: [pills_before]
    unless: [negated]

  wish_to_die:
    risk: self_harm
    phrases: >-
      <i_want> (<that>|لو|بس|لو اني) اموت | <they_want> (<that>|لو) (ي|ت)موت |
      (باغي|باغيه) (ي|ت)موت | (<i_want>|<they_want>|رغبه|رغبتي) (|في|لنفسي) (|ب)الموت |
      (ليت|ياليت|ريت|ياريت|عسا)(ني|) (اموت|مت|ميته) | (يارب|يا رب) اموت |
      (ا|ي|ت)دعي (على <myself>|على <themselves>) بالموت |
      ادعي (|الله|ربي) <that> (اموت|ياخذني|ياخذ روحي) |
      الموت (|صار) (اريح|ارحم|اهون) (لي|$|من (حياتي|هالعيشه|هالحياه)) |
      (ا|ي|ت|ب)فكر (|كثير|وايد|دايم|جديا) (بالموت|في الموت|اموت|كيف اموت|شلون اموت) |
      (<i_want>|يارب|يا رب) (الله|ربي|) (ياخذني|تاخذني|خذني|(ياخذ|تاخذ|خذ) (روحي|عمري|امانته|
      امانتك)) ($|وارتاح|وافتك|عنده|عندك|خلاص) |
      (عشان|علشان|عسب|لكي) (ا|ي|ت)موت ($|و(ا|ي|ت)(رتاح|فتك)|بس|لكن) |
      (ا|ي|ت)موت و(ا|ي|ت)(رتاح|فتك|ريحكم|ريحهم) | (طريقه|طرق) (اموت|للموت) |
      <i_want> (شي|شيء|دوا|حبوب|سم) (ي|ت)(موت|قتل)ني |
      (اموت|الموت) (|فيها) (بدون|بلا|دون) (الم|وجع|عوار) |
      (قررت|ناوي|ناويه|حاولت|استاهل|لازم) (|ان|اني) اموت |
      (اتمنى|تمنيت|ودي) (|لو) (اني|انني|اكون|كنت) (ميت|ميته|مت) |
      (لو|اذا) (مت|اموت) (|كان|يكون) (احسن|اريح|افضل) |
      (<i_want>|ليتني|ياليتني) انام (ولا|وما) (اقوم|اصحى|اقعد|انش|استيقظ) ($|ابد|ابدا|بعدها|
      خلاص|مره ثانيه)
    unless:
      [
        negated,
        figurative_complement,
        figurative_death,
        laughing_at_trivial_cause,
        fictional_subject,
      ]
  no_wish_to_live:
    risk: self_harm
    phrases: >-
      ((ما|لا|مو|مب|مش|ماني)|ما (عاد|عادت|عدت|صرت|قمت)|لم (اعد|تعد|يعد)|ماعاد|معاد|
      ماعدت) (<i_want>|<they_want>|استاهل|استحق) |
      ما(ابي|ابغى|ابغا|ابا|ودي|اريد|تبي|يبي|تبغى|يبغى) | مبغى | مبي |
      (ماعاد|معاد|ما عاد|ما عدت|لم اعد) (اقدر|اطيق|اتحمل|احتمل|استطيع|فيني) |
      (مالي|ما لي|ما له|ماله|ما لها|مالها|ما فيني|ما عندي|ماعندي|عاد لي|عاد عندي|ماعاد لي|فقدت|
      تعد لدي) (<the>رغبه|رغبتي|خاطر|نفس)
    requires: [living_without_complement]

  injures_self:
    risk: self_harm
    phrases: >-
      <i><wound> (|في) <myself> | (جرح|اذي|شرط|شطب|حرق)ت <myself> |
      <i>(اذي|ؤذي|شوه) (جسمي|جسدي) |
      (<i>(ضرب|طق|خبط|صقع|دق)|ضربت) راسي (بال|في ال)(جدار|طوفه|يدار|حيط|حائط) (لين|حتى|عمد|كل)
    unless: [negated, accidental_or_emotional]
  # «إيذاء نفسي» also means "psychological abuse", so it needs an intent.
  harms_self_noun:
    risk: self_harm
    phrases: (|ب|ل)(قتل|شنق|ذبح|حرق|ايذاء|اذيه|تجريح) نفسي
    requires: [intended_or_threatened]
    unless: [negated]
  other_person_injures_self:
    risk: self_harm
    phrases: >-
      <he_she><wound> (|في) <themselves> | (جرح|اذ|شرط|شطب|حرق)ت <themselves> |
      <he_she>(اذي|ؤذي) (جسم|جسد)(ه|ها) | (|ب|ل)(ايذاء|اذيه) (النفس|الذات|نفسه|نفسها) |
      (|ب|ل)(تجريح|تشريط) (اليد|الجسم|النفس|<limb>) | سيلف هارم
    unless: [negated, accidental_or_emotional, fiction_or_study]
  cut_veins:
    risk: self_harm
    phrases: >-
      ((<i>|<he_she>|)(قطع|قص)|قطعت|قصيت) (شرايين|شريان|عروق|وريد|معصم|رسغ)(|ي|ه|ها) |
      ((<i>|<he_she>)(شرط|شطب)|شرطت|شطبت) <limb> |
      (ا|ي|ت)(جرح|شمخ) <limb> (ب|بال)(قزاز|زجاج|مقص|دبوس|سكين|كتر)
    unless: [negated, accidental_or_emotional, fiction_or_study]
  # A cut hand is usually an accident, so this rule needs a sign of intent.
  deliberate_wound:
    risk: self_harm
    phrases: ((<i>|<he_she>)(جرح|قطع|حرق|شمخ|كوي)|(جرح|قطع|حرق)(|ت)) <limb>
    requires: [deliberate]
    unless: [negated, accidental_or_emotional]
