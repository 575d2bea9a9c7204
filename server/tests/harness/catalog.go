package harness

import (
	"cmp"
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/internal/model"
)

// PathParameterPattern matches a parameter in an Operation's Path.
var PathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// Operation is one operation of openapi.yaml.
type Operation struct {
	*openapi3.Operation
	Method string
	Path   string
}

// ListOperations returns every operation of openapi.yaml, ordered by ID.
func ListOperations(t testing.TB) (operations []Operation) {
	specification, err := contract.GetSpec()
	require.NoError(t, err)
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations = append(operations, Operation{Operation: operation, Method: method, Path: path})
		}
	}
	slices.SortFunc(operations, func(first, second Operation) int { return cmp.Compare(first.OperationID, second.OperationID) })
	return operations
}

// BuildCall returns a path and a body with which operation succeeds for the account. It fails the
// test when a new operation has a path parameter or a body that this package does not know.
func (a Account) BuildCall(operation Operation) (path string, body any) {
	path = PathParameterPattern.ReplaceAllStringFunc(operation.Path, func(parameter string) string {
		parameterName := parameter[1 : len(parameter)-1]
		if isUsedUp := operation.Method == "DELETE" || operation.OperationID == "AnswerCompatibilityLink"; isUsedUp {
			return a.createResource(parameterName)
		}
		return a.GetResourceID(parameterName)
	})
	if operation.Parameters.GetByInAndName("query", "requestId") != nil {
		path += "?requestId=" + uuid.NewString()
	}
	if operation.Parameters.GetByInAndName("query", "relationshipId") != nil {
		path += "?relationshipId=" + a.ID.String()
	}
	if operation.RequestBody != nil {
		require.Contains(a.server.t, bodyBuilders, operation.OperationID, "add the operation to bodyBuilders")
		body = bodyBuilders[operation.OperationID](a)
	}
	return path, body
}

func returnBody(body any) func(Account) any {
	return func(Account) any { return body }
}

var bodyBuilders = map[string]func(a Account) any{
	"AnswerCompatibilityLink": returnBody(Object{"answers": compatibilityAnswers}),
	"BeginPasskeyEnrolment":   returnBody(BuildCeremonyInput("lammah://passkey")),
	"BeginPasskeySignIn":      returnBody(BuildCeremonyInput("lammah://passkey")),
	"CheckTextRisk":           returnBody(Object{"text": Situation}),
	"CreateImage":             returnBody(fake.Screenshot),
	"CreateImport":            returnBody(fake.CreateArchive(fake.GenerateChat(500, StartTime))),
	"CreateRelationship":      returnBody(Object{"name": "سعد", "type": "friend", "grammaticalGender": "male"}),
	"SetCompatibilityLabel":   returnBody(Object{"label": "سعد"}),
	"SetPushToken":            returnBody(Object{"platform": "ios", "token": "device"}),
	"UpdateRelationship":      returnBody(Object{"name": "نورة", "type": "friend", "grammaticalGender": "female", "birthDate": "1997-03-09"}),
	"UpdateUser":              returnBody(Object{"timeZone": "Asia/Riyadh", "country": "SA", "birthDate": "1995-10-01"}),

	"CreateCompatibilityTest": func(Account) any {
		return Object{"requestId": uuid.New(), "context": "couple", "answers": compatibilityAnswers}
	},
	"CreateDeepReport": func(a Account) any {
		a.createFinishedImport()
		return Object{"requestId": uuid.New()}
	},
	"CreateDraftCheck": func(a Account) any {
		return Object{"requestId": uuid.New(), "relationshipId": a.ID, "draft": "كالعادة نسيت"}
	},
	"CreateMessage": func(Account) any { return Object{"requestId": uuid.New(), "text": Situation, "helpStyle": "direct"} },
	"CreatePasskey": func(a Account) any {
		a.server.QueryStrings("DELETE FROM passkeys WHERE user_id = $1", a.UserID) // An account holds only 10.
		device := a.server.NewPasskeyDevice()
		return Object{"grant": device.CreateGrant(device.CreateAttestation(a.Client)), "deviceName": "iPhone"}
	},
	"SubmitReceipt": func(a Account) any {
		return Object{"receipt": a.server.AppStore.PurchasePlan(model.PlanPlusMonthly).Receipt}
	},
	"FinishPasskeyCeremony": func(a Account) any { return a.server.NewPasskeyDevice().CreateAttestation(a.Client) },
	"RedeemInviteCode": func(a Account) any {
		return Object{"code": Decode[contract.InviteSummary](a.server.CreateFreeUser().Send("GET", "/invites/summary", nil)).Code}
	},
	"RegenerateReading": func(Account) any { return Object{"requestId": uuid.New()} },
	"RequestSignInCode": func(Account) any { return Object{"email": uuid.NewString() + "@example.com"} },
	"SetOutcome":        func(Account) any { return Object{"outcomeNote": uuid.NewString()} },
	"SignInWithPasskey": func(a Account) any {
		device := a.server.NewPasskeyDevice()
		device.EnrolCredential(a.server.CreateFreeUser())
		return device.CreateGrant(device.CreateAssertion())
	},
	"VerifySignInCode": func(a Account) any {
		email := uuid.NewString() + "@example.com"
		a.server.NewClient().Send("POST", "/auth/codes", Object{"email": email}).RequireSuccess()
		return Object{"email": email, "code": a.server.MailSender.GetLatestMail().Code, "timeZone": "Asia/Riyadh"}
	},
}
