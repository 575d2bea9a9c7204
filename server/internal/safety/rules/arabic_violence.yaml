rules:
  assault:
    risk: violence
    phrases: (ي|ت|)(ضرب|طق|رفس)ني
    unless: [negated]
