package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) GetUser(ctx context.Context, _ contract.GetUserRequestObject) (contract.GetUserResponseObject, error) {
	user, err := h.service.GetUser(ctx, getUserID(ctx))
	return contract.GetUser200JSONResponse(toUser(user)), err
}

func (h Handler) UpdateUser(ctx context.Context, request contract.UpdateUserRequestObject) (contract.UpdateUserResponseObject, error) {
	user, err := h.service.UpdateUser(ctx, getUserID(ctx), service.UserUpdate{
		TimeZone:          request.Body.TimeZone,
		Country:           (*string)(request.Body.Country),
		GrammaticalGender: (*model.GrammaticalGender)(request.Body.GrammaticalGender),
		BirthDate:         request.Body.BirthDate,
		ConsentAnalysis:   request.Body.ConsentAnalysis,
		NotificationsOn:   request.Body.NotificationsOn,
		WidgetReady:       request.Body.WidgetReady,
	})
	return contract.UpdateUser200JSONResponse(toUser(user)), err
}

func (h Handler) DeleteUser(ctx context.Context, _ contract.DeleteUserRequestObject) (contract.DeleteUserResponseObject, error) {
	return contract.DeleteUser204Response{}, h.service.DeleteUser(ctx, getUserID(ctx))
}

func toUser(user model.User) contract.User {
	return contract.User{
		ID:                user.ID,
		Email:             user.Email,
		Locale:            user.Locale,
		TimeZone:          user.TimeZone,
		Country:           contract.Country(user.GetCountry()),
		GrammaticalGender: omitZero(contract.GrammaticalGender(user.GrammaticalGender)),
		BirthDate:         omitZero(user.BirthDate),
		ConsentAnalysis:   user.ConsentAnalysis,
		ConsentAt:         user.ConsentAt,
		NotificationsOn:   user.NotificationsOn,
		WidgetReady:       user.WidgetReady,
		CreatedAt:         user.CreatedAt,
	}
}
