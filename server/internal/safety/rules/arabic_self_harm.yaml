contexts:
  negated:
    before: 2
    scope: clause
    phrases: ما | لا | لم | لن
rules:
  suicide:
    risk: self_harm
    phrases: (ب|ح|س|)(ا|ي|ت)نتحر | (ب|با|ا)قتل نفسي
    unless: [negated]
