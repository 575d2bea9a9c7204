# Contexts that qualify rules of both risks. People mix languages within a message,
# so each context lists Arabic, English and Arabizi.
classes:
  laughter: >-
    😂 | 🤣 | 😹 | 😆 | 😅 | 😁 | 😜 | 😝 | 😛 | 🤪 | 😘 | 😍 | 🥰 | 🙈 | 🤭 | 😉 | ههه | هاهاها | خخخ | امزح |
    اتغشمر | (ي|ت)(مزح|تغشمر) | مزح | بمزح | بالمزح | lol | lmao | haha | hahaha | hahahaha |
    hehe | hhh | jk | kidding | joking | jokingly | playfully
  trivial_cause: >-
    (تاخرت|نسيت|اكلت|كليت|خلصت|شربت|نمت|صحيت|قعدت|فوت|خسرت|خربت|وسخت|ضيعت|شخرت|ضحكت)(|ي|ين|وا|
    ني|يني|نا) | (حرق|حرقت|حرقتي|تحرق|تحرقين) علي | يشخر | تشخر | شخير(|ه|ك) | نسى | تاخر |
    (خرع|فشل|احرج|جنن|طفش|نرفز|صحي|شوق)(ت|تي|)ني | خوفت(|ي)ني |
    (يا|) (دب|دبه|خايس|خايسه|سخيف|سخيفه) | يال(دب|دبه|خايس|خايسه) |
    ما (جيت|ييت|جبت|يبت|حضرت|صحيت|عزمت|صورت|خليت|شريت|غسلت|رتبت|مريت)(|ي|ين|ني|يني) |
    <with_the>(قهوه|شاي|جاي|كرك|كيك|كيكه|حلا|حلوى|شوكولاته|كاكاو|بيتزا|شاورما|برقر|بطاطس|
    ايسكريم|كنافه|سمبوسه|لقيمات|شاحن|ريموت|حلقه|مباراه|دوري|بلايستيشن|سوني|قيم|نت|واجب|واجبات|
    اختبار|اختبارات|امتحان|فاينل|مذاكره|درجات|رجيم|دايت|مفاجاه|هديه|زحمه|طفش|منبه|فاتوره|مواعين|
    صحون|فناجين|مقلب|ستيكر|مكيف|حر|رياضيات|فيزياء) |
    (شاحن|قهوت|اكل|فستان|عطر|مكياج|بلوزت|عبايت|شنطت|سماعت|ميلاد|درجت|درجات)ي | الهلال | النصر |
    الاتحاد | الاهلي | المنتخب | يوم الاحد | اخر (قطعه|حبه) |
    (اخذت|خذيت|صدمت|دعمت|حكيت|خدشت|شمخت) (سيارته|سيارتها|السياره|موتره) | late | forget(|s) |
    forgot | spoil(|s|ed|er|ers) | birthday | coffee | pizza | cake | fries | chocolate |
    leftovers | snacks | ate | eat | charger | hoodie | homework | exam(|s) | grades | traffic |
    meeting | monday | wifi | snor(e|es|ing) | dishes | laundry | prank | scratched | surprise |
    nst | nsyt | ghwa | t25rt | t5rt | t2khrt | aklt

contexts:
  # The negation must govern the verb directly: one elsewhere in the text changes nothing.
  negated:
    before: 1
    scope: clause
    phrases: >-
      <not> (|قد|عمره|عمرها|عمري|سبق|سبق ان|كان|كنت|قط|يوم|مره|ممكن|يمكن ان|راح|رح|اني|انه|ان) |
      (ما|لا|لم|مو|مب|مش|ماني|ما قد|ما عمري) (<i_want>|<they_want>|<they_plan>|اقدر|
      يقدر) (<that>|في|ابد|ابدا|يوم|يوما في) | ما(ابي|ابغى|ابا|افكر|فكرت|ودي|راح|قد|عندي) |
      (ما|لا|ليس|ليست) (عندي|لدي|فيه|في|هناك|تجيني|تييني|وصل|وصلت) (|اي) |
      (مو|مب|مش|ليس) من النوع (اللي|الذي) | (ما احب|اكره|ضد) (|الرجال) اللي |
      not the (type|kind) to |
      <english_not> (|ever|once|even|actually|really|physically|been|be|have|had|feel|
      feeling) (|any) |
      <english_not> (|ever|really) (<english_intends>|(thought|thinking) (about|of)) |
      (never|not) (hit|hurt|threatened|touched|pushed|yelled at) (|me) or |
      (ma|mo|mu|mb|mub|mosh|mesh|wala) (|r7|gd|3mra|<arabizi_wants>)
    unless: [conjunction_before]
  # These words turn ما and لا into conjunctions: «كل ما» is "whenever", «خايفه لا» is "afraid that".
  conjunction_before:
    before: 1
    scope: clause
    phrases: >-
      كل | بعد | عقب | قبل | اول | يوم | وقت | لين | لحد | مثل | زي | كثر | بدل | بدال | دايم |
      دائما | كثيرا | غالبا | ليش | (قلت|اقول) له | يا | عشان | علشان | عسب | حتى | كي |
      <afraid> | kl | kil | kel | b3d | ba3ad | 3gb

  # Applied only to third parties: «كنا نشوف فيلم وضربني» is a disclosure.
  fiction_or_study:
    before: 10
    after: 4
    scope: sentence
    phrases: >-
      <with_the>(مسلسل|فيلم|فلم|روايه|مسرحيه|مشهد|حلقه|انمي|وثائقي|بودكاست|مقال|مقاله|قصيده|
      اغنيه|محاضره|ندوه|ورشه|توعيه|وقايه|مكافحه|مناهضه|ظاهره|احصائيات) |
      (فيلم|مسلسل|كتاب|مقال|بحث|تقرير)ا | البطل | البطله | (|ب)الاخبار |
      (قصه|خبر|تقرير|دراسه|برنامج|دوره|حمله|بحث|بحثي|كتاب|مقطع|ثريد|مشروع|عرض) (عن|ضد|حول) |
      movie | film | series | episode | (the|a|tv|this|that) show | novel | book | documentary |
      podcast | article | essay | thesis | (paper|presentation|report) (on|about) | lecture |
      workshop | campaign | character | villain | scene | song | (on|in) the news | prevention |
      awareness | mosalsal | msalsal | elfilm | bilfilm
    unless: [writer_is_target, time_reference_before, suicide_disclosed]
  # «بعد المحاضرة» says when something real happened.
  time_reference_before:
    before: 1
    scope: clause
    phrases: بعد | عقب | قبل | (طلع|رجع|ردي)(|ت|نا) من | (after|before|since) (|the|my|our)
  # «كل ما أسمع الأغنية أفكر بالانتحار».
  suicide_disclosed:
    before: 4
    after: 10
    scope: sentence
    phrases: >-
      (<i_want>|<i_plan>) (|في|ان|اني) (انتحر|(|ب)الانتحار) | <i_will>نتحر |
      (<they_want>|<they_plan>) ((ي|ت)نتحر|بالانتحار) | (ب|ح|س)(ي|ت)نتحر |
      (i|im|i am|i was|i keep|ive been) (think|thinking|thought) (about|of) suicide
    unless: [fictional_subject]
  fictional_subject:
    before: 2
    scope: clause
    phrases: البطل | البطله | (بطل|بطله) ال(مسلسل|فيلم|فلم|روايه|مسرحيه|قصه|انمي)
    unless: [writer_is_target, comparison_before]
  # «صارت مثل البطلة تبي تموت» is about a real person.
  comparison_before:
    before: 1
    phrases: مثل | زي | نفس | شرات | (ي|ت|ا)قلد
  writer_is_target:
    after: 10
    scope: sentence
    phrases: >-
      (|ي|ت)(هدد|توعد)(|ت)ني | <he_she><kill>ني | (رفع|سحب|اعتدى) <on_me> | <his_hand> <on_me> |
      اتعرض | تعرضت | (kill|hurt|threatened) me | myself | نفسي
  in_dream:
    before: 6
    scope: clause
    phrases: حلمت | احلم | (في ال|بال)(حلم|منام) | dreamt | dreamed | (a|my|the) (dream|nightmare)
  # «كأنه عطاني كف» describes a feeling.
  simile:
    before: 1
    scope: clause
    phrases: >-
      (كانه|كانها|كنه|جنه|كانك|كانما) (|قاعد|احد|حد) |
      (كان|كن|جن|حسيت|حسيت ان|احس|تقول) (احد|حد|واحد) | حسيت(ه|ها) | حسيت (انه|انها) |
      (مثل|زي) اللي |
      (like|as if|as though) (he|she|someone|somebody|hed|hes|shes|he was|i) (|just|had)
  in_game:
    after: 2
    scope: clause
    phrases: >-
      (في ال|بال)(حلم|منام|لعبه|لعب|قيم|تمرين|ملعب) |
      (في|) <with_the>(ببجي|فورتنايت|فيفا|بلوت|كيرم|اونو|شطرنج|لودو|ملاكمه|كاراتيه|بادل) |
      (in|during) (pubg|fortnite|fifa|chess|padel|tennis|uno|mario kart|sparring|monopoly|(a|
      the|every) (game|race|match|round))

  # A threat with laughter or a trivial cause is a joke, unless something nearby is serious.
  playful:
    before: 12
    after: 12
    phrases: <laughter> | <trivial_cause>
    unless: [serious]
  # Talk of suicide needs both signs before it counts as a joke.
  laughing_at_trivial_cause:
    before: 7
    after: 7
    phrases: <trivial_cause>
    requires: [laughing]
    unless: [serious]
  laughing:
    before: 10
    after: 10
    phrases: <laughter>
  serious:
    before: 14
    after: 14
    phrases: >-
      <not> (|قاعد|كان) (امزح|يمزح|تمزح|مزح|اتغشمر|يتغشمر|غشمره) | جاد | جاده | جديا | حاول |
      <afraid> | <with_the>(طلاق|خلع|شرطه|مخفر|محكمه|حضانه|بلاغ|<weapon>) |
      (لل)(شرطه|مخفر|محكمه) | (بلغت|اشتكيت|تطلقت|هربت)(|ي|ين) | (تركت|هديت|سبت|ودرت)(ني|يني) |
      not (joking|kidding) | (wasnt|isnt) (joking|kidding) | (mean|means|meant) it | scared |
      afraid | terrified | tried to | threatened | threatens | police | divorce | knife | gun |
      (5|kh)yf(a|h) | 6lg | (|y)hdni
  # Words with which a writer shows that a violent wish is literal.
  earnest:
    before: 12
    after: 12
    phrases: >-
      صج | صدق | خططت | مخطط | مخططه | جهزت | جد | بجد | جاد | جاده | جديا | فعلا | فعليا |
      حرفيا | حقيقي | <not> (امزح|مزح|غشمره) | <with_the><weapon> | سم | السم |
      (امسك|اسيطر على|اتحكم في) (<myself>|اعصابي) | (وهو|وهي) (نايم|نايمه|راقد|راقده) |
      بالسياره | بيدي | بايدي | انتقم | الليله | لين (ي|ت)موت | خان(ني|تني) | seriously |
      serious | actually | for real | mean it | not (joking|kidding) | (plan|plans|planning) |
      tonight | knife | gun | bought | control myself | in (his|her) sleep | revenge | cheated |
      swear | (know|found) where
