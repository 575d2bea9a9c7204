package api

import (
	"bytes"
	"context"
	"errors"
	"io"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	ginmiddleware "github.com/oapi-codegen/gin-middleware"

	"lammah/internal/model"
)

const (
	authSessionKey      = "authSession"
	defaultMaxBodyBytes = 64 << 10
)

// operationPolicy is what openapi.yaml says about one route. The zero value requires a token.
type operationPolicy struct {
	isPublic     bool
	maxBodyBytes int64
}

func readOperationPolicies(specification *openapi3.T) map[string]operationPolicy {
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	policiesByRoute := map[string]operationPolicy{}
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			policy := operationPolicy{isPublic: operation.Security != nil && len(*operation.Security) == 0, maxBodyBytes: defaultMaxBodyBytes}
			if maxBodyBytes, isSet := operation.Extensions["x-max-body-bytes"].(float64); isSet {
				policy.maxBodyBytes = int64(maxBodyBytes)
			}
			policiesByRoute[method+" "+basePath+toGinPattern.Replace(path)] = policy
		}
	}
	return policiesByRoute
}

// newOperationGuard authenticates the request before it reads the body, up to the operation's limit.
func (h Handler) newOperationGuard(specification *openapi3.T) gin.HandlerFunc {
	policiesByRoute := readOperationPolicies(specification)
	return func(c *gin.Context) {
		policy := policiesByRoute[c.Request.Method+" "+c.FullPath()]
		if !policy.isPublic {
			token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
			authSession, err := h.service.AuthenticateToken(c.Request.Context(), token)
			if err != nil {
				refuseRequest(c, policy.maxBodyBytes, err)
				return
			}
			c.Set(authSessionKey, authSession)
		}
		if err := bufferBody(c, policy.maxBodyBytes); err != nil {
			refuseRequest(c, policy.maxBodyBytes, err)
		}
	}
}

// refuseRequest discards up to maxBodyBytes of the unread body before it writes err. Closing a
// socket with unread data resets the connection, and the client then loses the response.
func refuseRequest(c *gin.Context, maxBodyBytes int64, err error) {
	_, _ = io.CopyN(io.Discard, c.Request.Body, maxBodyBytes)
	writeError(c, err)
}

func bufferBody(c *gin.Context, maxBodyBytes int64) error {
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return model.ErrPayloadTooLarge.WithMessage("request body exceeds limit %d bytes", maxBodyBytes)
	}
	if err != nil {
		return model.ErrInvalidRequest.WithMessage("request body is incomplete")
	}
	if c.ContentType() != "application/octet-stream" && hasEscapedNUL(body) {
		return model.ErrInvalidRequest.WithMessage("request body contains a NUL character")
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// hasEscapedNUL drops escaped backslashes first, so that the typed text \u0000 does not count.
func hasEscapedNUL(jsonBody []byte) bool {
	return bytes.Contains(bytes.ReplaceAll(jsonBody, []byte(`\\`), nil), []byte(`\u0000`))
}

// newRequestValidator checks parameters and bodies. The guard has already checked the token, and
// the specification's only server is a path, so no Host header is matched.
func newRequestValidator(specification *openapi3.T) gin.HandlerFunc {
	return ginmiddleware.OapiRequestValidatorWithOptions(specification, &ginmiddleware.Options{
		Options:               openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandler:          func(c *gin.Context, message string, _ int) { writeValidationError(c, message) },
		SilenceServersWarning: true,
	})
}

func getAuthSession(ctx context.Context) model.AuthSession {
	return ctx.Value(authSessionKey).(model.AuthSession)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getAuthSession(ctx).UserID
}

// getClientIP returns the throttling subject: an IPv4 address, or the /64 that an IPv6 client owns.
func getClientIP(ctx context.Context) string {
	clientIP := ctx.(*gin.Context).ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, 64).Masked().String()
	}
	return clientIP
}
