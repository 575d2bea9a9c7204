package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/service"
)

func (h Handler) RequestSignInCode(ctx context.Context, request contract.RequestSignInCodeRequestObject) (contract.RequestSignInCodeResponseObject, error) {
	return contract.RequestSignInCode204Response{}, h.service.RequestSignInCode(ctx, request.Body.Email, getClientIP(ctx))
}

func (h Handler) VerifySignInCode(ctx context.Context, request contract.VerifySignInCodeRequestObject) (contract.VerifySignInCodeResponseObject, error) {
	result, err := h.service.VerifySignInCode(ctx, service.SignInInput{
		Email:    request.Body.Email,
		Code:     request.Body.Code,
		TimeZone: request.Body.TimeZone,
		ClientIP: getClientIP(ctx),
	})
	return contract.VerifySignInCode201JSONResponse{Token: result.Token, User: toUser(result.User)}, err
}

func (h Handler) DeleteAuthSession(ctx context.Context, _ contract.DeleteAuthSessionRequestObject) (contract.DeleteAuthSessionResponseObject, error) {
	return contract.DeleteAuthSession204Response{}, h.service.DeleteAuthSession(ctx, getAuthSession(ctx))
}

func (h Handler) RenewToken(ctx context.Context, _ contract.RenewTokenRequestObject) (contract.RenewTokenResponseObject, error) {
	token, err := h.service.RenewToken(ctx, getAuthSession(ctx))
	return contract.RenewToken200JSONResponse{Token: token}, err
}

func (h Handler) SetPushToken(ctx context.Context, request contract.SetPushTokenRequestObject) (contract.SetPushTokenResponseObject, error) {
	return contract.SetPushToken204Response{}, h.service.SetPushToken(ctx, getAuthSession(ctx), string(request.Body.Platform), request.Body.Token)
}
