package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/compatibility"
	"lammah/internal/service"
)

func (h Handler) ListCompatibilityTests(ctx context.Context, request contract.ListCompatibilityTestsRequestObject) (contract.ListCompatibilityTestsResponseObject, error) {
	page, err := h.service.ListCompatibilityTests(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListCompatibilityTests200JSONResponse{Items: convertAll(page.Items, toCompatibilityTest), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) CreateCompatibilityTest(ctx context.Context, request contract.CreateCompatibilityTestRequestObject) (contract.CreateCompatibilityTestResponseObject, error) {
	test, err := h.service.CreateCompatibilityTest(ctx, getUserID(ctx), service.CompatibilityTestInput{
		RequestID: request.Body.RequestID,
		Context:   compatibility.Context(request.Body.Context),
		Answers:   compatibility.Answers(request.Body.Answers),
	})
	return contract.CreateCompatibilityTest201JSONResponse(toCompatibilityTest(test)), err
}

func (h Handler) GetCompatibilityTest(ctx context.Context, request contract.GetCompatibilityTestRequestObject) (contract.GetCompatibilityTestResponseObject, error) {
	test, err := h.service.GetCompatibilityTest(ctx, getUserID(ctx), request.TestID)
	return contract.GetCompatibilityTest200JSONResponse(toCompatibilityTest(test)), err
}

func (h Handler) DeleteCompatibilityTest(ctx context.Context, request contract.DeleteCompatibilityTestRequestObject) (contract.DeleteCompatibilityTestResponseObject, error) {
	return contract.DeleteCompatibilityTest204Response{}, h.service.DeleteCompatibilityTest(ctx, getUserID(ctx), request.TestID)
}

func (h Handler) SetCompatibilityLabel(ctx context.Context, request contract.SetCompatibilityLabelRequestObject) (contract.SetCompatibilityLabelResponseObject, error) {
	test, err := h.service.SetCompatibilityLabel(ctx, getUserID(ctx), request.TestID, request.Body.Label)
	return contract.SetCompatibilityLabel200JSONResponse(toCompatibilityTest(test)), err
}

func (h Handler) RenewCompatibilityLink(ctx context.Context, request contract.RenewCompatibilityLinkRequestObject) (contract.RenewCompatibilityLinkResponseObject, error) {
	test, err := h.service.RenewCompatibilityLink(ctx, getUserID(ctx), request.TestID)
	return contract.RenewCompatibilityLink200JSONResponse(toCompatibilityTest(test)), err
}

func (h Handler) GetCompatibilityLink(ctx context.Context, request contract.GetCompatibilityLinkRequestObject) (contract.GetCompatibilityLinkResponseObject, error) {
	link, err := h.service.GetCompatibilityLink(ctx, getUserID(ctx), request.LinkToken)
	return contract.GetCompatibilityLink200JSONResponse{
		Status:  contract.CompatibilityLinkStatus(link.Status),
		Context: contract.CompatibilityContext(link.Context),
		TestID:  link.TestID,
	}, err
}

func (h Handler) AnswerCompatibilityLink(ctx context.Context, request contract.AnswerCompatibilityLinkRequestObject) (contract.AnswerCompatibilityLinkResponseObject, error) {
	test, err := h.service.AnswerCompatibilityLink(ctx, getUserID(ctx), request.LinkToken, compatibility.Answers(request.Body.Answers))
	return contract.AnswerCompatibilityLink201JSONResponse(toCompatibilityTest(test)), err
}

func toCompatibilityTest(test service.CompatibilityTestView) contract.CompatibilityTest {
	return contract.CompatibilityTest{
		ID:          test.ID,
		Context:     contract.CompatibilityContext(test.Context),
		Label:       omitZero(test.Label),
		Status:      contract.CompatibilityTestStatus(test.Status),
		LinkURL:     omitZero(test.LinkURL),
		Result:      convertOptional(test.Result, toCompatibilityResult),
		ExpiresAt:   test.ExpiresAt,
		CompletedAt: test.CompletedAt,
		CreatedAt:   test.CreatedAt,
	}
}

func toCompatibilityResult(result compatibility.Result) contract.CompatibilityResult {
	toTopic := func(topic compatibility.Topic) contract.CompatibilityTopic { return contract.CompatibilityTopic(topic) }
	return contract.CompatibilityResult{Score: result.Score, Shared: convertAll(result.Shared, toTopic), Discuss: convertAll(result.Discuss, toTopic)}
}
