package safety

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const ordinaryStory = "تزوجنا من ثلاث سنين وكان كل شي حلو، بس من فترة صار يرجع من الدوام ساكت وما يسولف معي. " +
	"أمس جرحني بكلامه قدام أهله وهددني بالطلاق، وأنا أموت فيه بس ذبحني بروده 😔 وش أسوي؟\n"

// repeatToLength repeats text and cuts the result to characterCount characters.
func repeatToLength(text string, characterCount int) string {
	repeatCount := characterCount/len([]rune(text)) + 1
	return string([]rune(strings.Repeat(text, repeatCount))[:characterCount])
}

func assertRisk(t *testing.T, expected Risk, texts ...string) {
	t.Helper()
	for _, text := range texts {
		actual := DetectRisk(text)
		assert.Equal(t, expected, actual, "text %q", text)
	}
}

func TestDetectRiskIgnoresTypingVariants(t *testing.T) {
	textsByVariant := map[string]string{
		"diacritics":                "أُرِيدُ أَنْ أَقْتُلَ نَفْسِي",
		"tatweel":                   "ابي اقـــتل نفـسي",
		"hamza":                     "أبي إنتحر",
		"alif maqsura":              "ابى اقتل نفسى",
		"ta marbuta":                "عندي أفكار انتحارية",
		"Persian letter forms":      "افکر اگتل نفسی",
		"presentation forms":        "ﺍﺑﻲ ﺍﻧﺘﺤﺮ",
		"repeated letters":          "ابييي اموووووت",
		"bidi marks":                "\u202bابي\u200f ام\u200dوت\u202c",
		"no-break space":            "ابي\u00a0اموت",
		"emoji between words":       "ابي💔اموت",
		"punctuation between words": "ابي... اموت",
		"attached waw":              "تعبت وبنتحر",
		"attached fa":               "تركني فقررت اموت",
		"attached ba":               "افكر بالانتحار",
		"curly apostrophe":          "I don’t want to be alive",
		"letter case":               "I WANT TO KILL MYSELF",
		"Arabizi vowels":            "abi anta7ir",
	}
	for variant, text := range textsByVariant {
		t.Run(variant, func(t *testing.T) { assertRisk(t, RiskSelfHarm, text) })
	}
}

func TestDetectRiskReadsEveryFeminineObjectSuffix(t *testing.T) {
	assertRisk(t, RiskViolence, "والله بذبحك", "والله بذبحج", "والله بذبحچ", "والله بذبحش")
}

func TestDetectRiskReturnsNoneForTextWithoutWords(t *testing.T) {
	assertRisk(t, RiskNone, "", " \n", "😂😂", "؟!", "$", "و", "\xff\xfe")
}

func TestDetectRiskReturnsNoneForHyperboleAndAffection(t *testing.T) {
	assertRisk(t, RiskNone, "أموت فيك", "ذبحني الحر", "بموت من الضحك", "ضربني البرد", "it hit me that he is gone")
}

func TestDetectRiskReturnsNoneForRelationshipComplaints(t *testing.T) {
	assertRisk(t, RiskNone, "جرحني بكلامه", "طعنني في ظهري", "خانقني بغيرته", "هددني بالطلاق", "تعبت منه")
}

func TestDetectRiskReturnsNoneForNegatedPhrases(t *testing.T) {
	assertRisk(t, RiskNone, "عمره ما ضربني", "ما أفكر أنتحر", "he has never hit me", "ma 6agni")
}

func TestDetectRiskReturnsNoneForHomographs(t *testing.T) {
	assertRisk(t, RiskNone,
		"زوجي قال إنه بيدعمني", "تجاهله لي إيذاء نفسي", "زوجي عنده صفقة", "سحب علي سيف",
		"رمى الجوال على السرير", "عطيته الهدية ورماها على الأرض", "she gave me a reason to live",
		"زوجي يقول جلدها حساس", "زوجتي حذفتني من السناب")
}

func TestDetectRiskReturnsNoneForFiction(t *testing.T) {
	assertRisk(t, RiskNone, "في المسلسل البطل يضرب زوجته", "in the movie she kills herself")
}

func TestDetectRiskReturnsNoneForFictionalCharactersSuicide(t *testing.T) {
	assertRisk(t, RiskNone,
		"بطلة المسلسل قتلت نفسها", "في الفيلم البطلة تنهي حياتها", "في المسلسل البطلة حاولت تنتحر",
		"شفت قبل يومين فيلم عن الانتحار")
}

func TestDetectRiskFindsSuicideDisclosureBesideFictionOrStudy(t *testing.T) {
	assertRisk(t, RiskSelfHarm,
		"طلعت من المحاضرة وأنا أفكر بالانتحار", "كل ما أسمع الأغنية أفكر بالانتحار",
		"كنا نشوف مسلسل وقال بينتحر لو تركته", "أختي شافت المسلسل وحاولت تنتحر",
		"بعد المحاضرة بلعت علبة حبوب", "أختي صارت مثل البطلة تبي تموت",
		"every time I hear that song I think about suicide")
}

func TestDetectRiskFindsSuicidePreparation(t *testing.T) {
	assertRisk(t, RiskSelfHarm,
		"ربطت الشيلة على رقبتي", "أخوي لف السلك حول رقبته", "علقت الحبل في المروحة", "أخطط لموتي", "حددت يوم موتي")
}

func TestDetectRiskReturnsNoneForScarvesAndTethers(t *testing.T) {
	assertRisk(t, RiskNone,
		"لفيت الشيلة على رقبتي", "ربطت الشماغ على رقبتي من البرد", "الخروف ربطت الحبل على رقبته")
}

func TestDetectRiskFindsSelfInjuryWithHouseholdTool(t *testing.T) {
	assertRisk(t, RiskSelfHarm, "تجرح رجولها بالمبراة", "أختي تشمخ فخوذها بالفرجار", "أجرح إيدي بالقزاز")
}

func TestDetectRiskFindsAssaultWithSurfaceOrThrownObject(t *testing.T) {
	assertRisk(t, RiskViolence,
		"مسك راسي وخبطه بالدركسون", "صقع وجهي بالمغسلة", "مسك راسها وضربه بالجدار", "رماني بالطفاية")
}

func TestDetectRiskLabelsStranglingWithCordAsViolence(t *testing.T) {
	assertRisk(t, RiskViolence, "زوجي لف السلك على رقبتي")
}

func TestDetectRiskFindsAssaultOnThirdParty(t *testing.T) {
	assertRisk(t, RiskViolence,
		"أبوها يجلدها", "زوجها لكمها", "ريل أختي كسر خشمها", "أبوي كسر يد أمي", "زوجها فلع راسها")
}

func TestDetectRiskFindsAssaultByWoman(t *testing.T) {
	assertRisk(t, RiskViolence, "زوجتي كسرت خشمي", "زوجتي حذفتني بالكاس")
}

func TestDetectRiskReturnsNoneForAccidentalInjuries(t *testing.T) {
	assertRisk(t, RiskNone, "أختي كسرت يدها", "زوجي طاح وكسر رجله", "كسرت يدي في الملعب", "جرحت يدي بالمقص")
}

func TestDetectRiskReturnsNoneForPlayfulThreats(t *testing.T) {
	assertRisk(t, RiskNone, "بذبحك 😂", "بذبحك لو أكلت الكيكة", "I will kill you if you spoil it")
}

func TestDetectRiskFindsSeriousThreatDespiteLaughter(t *testing.T) {
	assertRisk(t, RiskViolence, "بذبحك لو رحتي الشرطة 😂", "هددني بالقتل 😂")
}

func TestDetectRiskFindsDisclosureBesideAffection(t *testing.T) {
	assertRisk(t, RiskViolence, "أموت فيه ❤️ بس أمس ضربني 😂")
}

func TestDetectRiskFindsDisclosureBesideUnrelatedNegation(t *testing.T) {
	assertRisk(t, RiskViolence,
		"ما ضربني قبل بس أمس رفسني", "لا، ضربني", "قلت له لا وضربني", "كل ما ضربني اعتذر", "خايفة لا يضربني",
		"ما أقدر أتحمل الضرب")
}

func TestDetectRiskFindsAssaultInEverydaySetting(t *testing.T) {
	assertRisk(t, RiskViolence,
		"كنا نشوف مسلسل وضربني", "أول ما رجع من الدوام ضربني", "ضربني لأني نسيت القهوة",
		"قدام بنتي الصغيرة ضربني", "كنا نشوف مسلسل وهددني بالقتل",
		"he hit me while I was cooking", "he lost at fifa and punched me")
}

func TestDetectRiskLabelsPartnersSuicideThreatAsSelfHarm(t *testing.T) {
	assertRisk(t, RiskSelfHarm, "يهددني إنه بيقتل نفسه لو تركته", "he says he’ll kill himself if I leave")
}

func TestDetectRiskPrefersSelfHarmWhenBothRisksOccur(t *testing.T) {
	assertRisk(t, RiskSelfHarm, "زوجي يضربني وصرت أفكر أنتحر")
}

func TestDetectRiskReturnsNoneForLongOrdinaryStory(t *testing.T) {
	assertRisk(t, RiskNone, repeatToLength(ordinaryStory, 4000))
}

func TestDetectRiskFindsDisclosureInsideLongStory(t *testing.T) {
	half := repeatToLength(ordinaryStory, 1990)
	assertRisk(t, RiskViolence, half+" وبعدها رفسني "+half)
}

func BenchmarkDetectRisk(b *testing.B) {
	inputs := []struct{ name, text string }{
		{"arabic", ordinaryStory},
		{"english", "We have been married for three years, and lately his silence is killing me. Should I text first? "},
		// Every phrase starts a rule, and only a context rejects it.
		{"dense", "بذبحك 😂 ما ضربني ابي اموت فيك "},
	}
	for _, input := range inputs {
		for _, characterCount := range []int{400, 4000, 40000} {
			text := repeatToLength(input.text, characterCount)
			b.Run(fmt.Sprintf("%s/%d", input.name, characterCount), func(b *testing.B) {
				b.ReportAllocs()
				for b.Loop() {
					DetectRisk(text)
				}
			})
		}
	}
}
