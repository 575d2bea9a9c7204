const CREATED_AT = "2026-03-14T09:00:00Z";
const DAY_SECONDS = 24 * 60 * 60;

export const createToken = (userId, remainingDayCount = 90) => {
  const claims = {
    sub: userId,
    exp: Math.floor(Date.now() / 1000) + remainingDayCount * DAY_SECONDS,
  };
  return `header.${Buffer.from(JSON.stringify(claims)).toString("base64url")}.signature`;
};

export const user = {
  id: "user-1",
  email: "member@example.com",
  locale: "ar",
  timeZone: "Asia/Riyadh",
  country: "SA",
  grammaticalGender: "female",
  consentAnalysis: true,
  notificationsOn: true,
  widgetReady: true,
  createdAt: CREATED_AT,
};

const freeLimits = {
  daily: { replies: 10, images: 0, imports: 1, draftChecks: 3, reports: 0 },
  importMessageCount: 500,
};
const plusLimits = {
  daily: { replies: 100, images: 20, imports: 5, reports: 5 },
  importMessageCount: 20_000,
};

export const quota = {
  plan: "free",
  isPlus: false,
  remaining: freeLimits.daily,
  resetsAt: "2026-03-14T21:00:00Z",
  freeLimits,
  plusLimits,
};

export const plusQuota = {
  ...quota,
  plan: "plus_monthly",
  isPlus: true,
  planExpiresAt: "2026-04-14T09:00:00Z",
  plusExpiresAt: "2026-04-14T09:00:00Z",
  remaining: plusLimits.daily,
};

export const relationship = {
  id: "relationship-1",
  name: "نورة",
  type: "friend",
  grammaticalGender: "female",
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

export const exchange = {
  userMessage: {
    id: "message-1",
    sessionId: "session-1",
    role: "user",
    text: "ردّت: عادي تعودت",
    createdAt: CREATED_AT,
  },
  assistantMessage: {
    id: "message-2",
    sessionId: "session-1",
    replyToId: "message-1",
    role: "assistant",
    createdAt: CREATED_AT,
    reading: {
      id: "reading-1",
      situation: "الأقرب إنها عاتبة.",
      evidence: [{ quote: "عادي تعودت", author: "them", source: "typed" }],
      nextStep: "اقترحي موعد محدد.",
      suggestedReply: "الخميس القهوة عليّ.",
      createdAt: CREATED_AT,
    },
  },
};
