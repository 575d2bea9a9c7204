package seed

import (
	"lammah/internal/model"
	"lammah/internal/service"
)

type relationshipHistory struct {
	relationship service.RelationshipInput
	events       []historyEvent
}

// historyEvent is a deep report, an import when importMessageCount is set, or otherwise a typed situation.
type historyEvent struct {
	daysAgo            int
	importMessageCount int
	hasScreenshot      bool
	text               string
	helpStyle          model.HelpStyle
	outcomeNote        string
	isReport           bool
}

// The imports come first, because the daily quota never returns to an earlier date.
var relationshipHistories = []relationshipHistory{
	{
		relationship: service.RelationshipInput{Name: "نورة", Type: model.RelationshipFriend, GrammaticalGender: model.GenderFemale, BirthDate: "1997-03-09"},
		events: []historyEvent{
			{daysAgo: 57, importMessageCount: 320},
			{daysAgo: 48, importMessageCount: 260},
			{daysAgo: 39, importMessageCount: 410},
			{daysAgo: 30, importMessageCount: 480},
			{daysAgo: 18, text: "ما ردّت عليّ يومين", helpStyle: model.HelpStyleWhatToDo, outcomeNote: "اتصلت عليها وطلعت مشغولة مع أمها"},
			{daysAgo: 9, importMessageCount: 1284},
			{daysAgo: 6, hasScreenshot: true, text: "وش تقصد بآخر رد؟", helpStyle: model.HelpStyleDirect, outcomeNote: "حددت يوم وطلعنا"},
			{daysAgo: 2, text: "اعتذرت عن عزيمتها، وردّت: عادي تعودت، سوّي اللي يريحك", helpStyle: model.HelpStyleDirect},
			{daysAgo: 2, isReport: true},
		},
	},
	{
		relationship: service.RelationshipInput{Name: "فيصل", Type: model.RelationshipSpouse, GrammaticalGender: model.GenderMale, BirthDate: "1993-08-02"},
		events: []historyEvent{
			{daysAgo: 5, text: "جهزت لطلعتنا من العصر ونسيها، وآخر شي قال: حصل خير نعوضها", helpStyle: model.HelpStyleVent},
		},
	},
	{
		relationship: service.RelationshipInput{Name: "أ. هند", Type: model.RelationshipManager, GrammaticalGender: model.GenderFemale},
		events: []historyEvent{
			{daysAgo: 11, text: "سلمت التقرير متأخر يوم وكتبت لي: نتكلم الأحد", helpStyle: model.HelpStyleWhatToDo, outcomeNote: "طلعت ملاحظات بسيطة وعدّت على خير"},
		},
	},
}
