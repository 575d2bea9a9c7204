package api

import (
	"context"
	"errors"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
	"lammah/internal/web"
)

func (h Handler) BeginPasskeySignIn(ctx context.Context, request contract.BeginPasskeySignInRequestObject) (contract.BeginPasskeySignInResponseObject, error) {
	pageURL, err := h.service.BeginPasskeySignIn(ctx, toAuthorizationRequest(*request.Body), getClientIP(ctx))
	return contract.BeginPasskeySignIn201JSONResponse{PageURL: pageURL}, err
}

func (h Handler) BeginPasskeyEnrolment(ctx context.Context, request contract.BeginPasskeyEnrolmentRequestObject) (contract.BeginPasskeyEnrolmentResponseObject, error) {
	pageURL, err := h.service.BeginPasskeyEnrolment(ctx, getUserID(ctx), toAuthorizationRequest(*request.Body))
	return contract.BeginPasskeyEnrolment201JSONResponse{PageURL: pageURL}, err
}

func (h Handler) FinishPasskeyCeremony(ctx context.Context, request contract.FinishPasskeyCeremonyRequestObject) (contract.FinishPasskeyCeremonyResponseObject, error) {
	redirectURL, err := h.service.FinishPasskeyCeremony(ctx, request.Body.CeremonyID, request.Body.Credential)
	return contract.FinishPasskeyCeremony201JSONResponse{RedirectURL: redirectURL}, err
}

func (h Handler) SignInWithPasskey(ctx context.Context, request contract.SignInWithPasskeyRequestObject) (contract.SignInWithPasskeyResponseObject, error) {
	result, err := h.service.SignInWithPasskey(ctx, service.PasskeyGrant(*request.Body), getClientIP(ctx))
	return contract.SignInWithPasskey201JSONResponse{Token: result.Token, User: toUser(result.User)}, err
}

func (h Handler) CreatePasskey(ctx context.Context, request contract.CreatePasskeyRequestObject) (contract.CreatePasskeyResponseObject, error) {
	passkey, err := h.service.CreatePasskey(ctx, getUserID(ctx), service.PasskeyGrant(request.Body.Grant), getOrZero(request.Body.DeviceName))
	return contract.CreatePasskey201JSONResponse(toPasskey(passkey)), err
}

func (h Handler) ListPasskeys(ctx context.Context, _ contract.ListPasskeysRequestObject) (contract.ListPasskeysResponseObject, error) {
	passkeys, err := h.service.ListPasskeys(ctx, getUserID(ctx))
	return contract.ListPasskeys200JSONResponse{Items: convertAll(passkeys, toPasskey)}, err
}

func (h Handler) DeletePasskey(ctx context.Context, request contract.DeletePasskeyRequestObject) (contract.DeletePasskeyResponseObject, error) {
	return contract.DeletePasskey204Response{}, h.service.DeletePasskey(ctx, getUserID(ctx), request.PasskeyID)
}

// renderPasskeyPage handles /passkey/:ceremonyID.
func (h Handler) renderPasskeyPage(c *gin.Context) {
	ceremonyID, err := uuid.Parse(c.Param("ceremonyID"))
	if err != nil {
		writeNotFound(c)
		return
	}
	ceremony, err := h.service.GetPasskeyCeremony(c.Request.Context(), ceremonyID)
	switch {
	case errors.Is(err, model.ErrNotFound):
		web.RenderPage(c, http.StatusNotFound, "passkey_unavailable.html", nil)
	case err != nil:
		_ = c.Error(err)
		web.RenderPage(c, http.StatusInternalServerError, "passkey_unavailable.html", nil)
	default:
		web.RenderPage(c, http.StatusOK, "passkey.html", gin.H{
			"CeremonyID":  ceremony.ID,
			"IsEnrolment": ceremony.Purpose == model.PasskeyEnrolment,
			"Options":     string(ceremony.Options),
			// html/template would replace the app's URL scheme. The allowlist has accepted this URI.
			"CancelURL": template.URL(ceremony.Request.BuildRedirectURL("error", "passkey_cancelled")),
		})
	}
}

func toAuthorizationRequest(input contract.PasskeyCeremonyInput) model.AuthorizationRequest {
	return model.AuthorizationRequest{RedirectURI: input.RedirectURI, State: input.State, CodeChallenge: input.CodeChallenge}
}

func toPasskey(passkey model.Passkey) contract.Passkey {
	return contract.Passkey{ID: passkey.ID, DeviceName: omitZero(passkey.DeviceName), LastUsedAt: passkey.LastUsedAt, CreatedAt: passkey.CreatedAt}
}
