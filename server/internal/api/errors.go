package api

import (
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

const errorCodeKey = "errorCode"

var statusesByKind = map[model.ErrorKind]int{
	model.KindInternal:      http.StatusInternalServerError,
	model.KindInvalid:       http.StatusBadRequest,
	model.KindUnauthorized:  http.StatusUnauthorized,
	model.KindForbidden:     http.StatusForbidden,
	model.KindNotFound:      http.StatusNotFound,
	model.KindConflict:      http.StatusConflict,
	model.KindTooLarge:      http.StatusRequestEntityTooLarge,
	model.KindUnprocessable: http.StatusUnprocessableEntity,
	model.KindLimited:       http.StatusTooManyRequests,
	model.KindUnavailable:   http.StatusServiceUnavailable,
}

// writeError renders a coded error, and masks any other as internal_error. Only a 5xx logs its
// cause, since the message of a 4xx can repeat the request.
func writeError(c *gin.Context, err error) {
	codedError := model.ToCodedError(err)
	status := statusesByKind[codedError.Kind]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	c.Set(errorCodeKey, codedError.Code)

	var envelope contract.ErrorEnvelope
	envelope.Error.Code = contract.ErrorCode(codedError.Code)
	envelope.Error.Message = codedError.Message
	envelope.Error.Details = codedError.Details
	c.AbortWithStatusJSON(status, envelope)
}

func writeValidationError(c *gin.Context, message string) {
	writeError(c, model.ErrInvalidRequest.WithMessage("%.300s", message))
}

func handlePanic(c *gin.Context, recovered any) {
	writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
